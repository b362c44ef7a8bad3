import { createContext, useContext } from 'react';
import type { CryptoService } from './crypto';
import type { FileService } from './files';
import type { ReminderService } from './reminders';
import type { WidgetService } from './widget';
import type { DateTimeInput } from './dateTimeInput';
import type { CreateUploadPart, PhotoLibrary, PhotoPicker, PhotoProcessor } from './photos';
import type { PushService } from './push';
import type { TokenStorage } from './tokenStorage';

/** The device capabilities that an entry point provides. */
export interface Services {
  apiUrl: string;
  tokenStorage: TokenStorage;
  push: PushService;
  photoPicker: PhotoPicker;
  photoProcessor: PhotoProcessor;
  createUploadPart: CreateUploadPart;
  DateTimeInput: DateTimeInput;
  photoLibrary: PhotoLibrary;
  crypto: CryptoService;
  files: FileService;
  reminders: ReminderService;
  widget: WidgetService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext.');
  return services;
}
