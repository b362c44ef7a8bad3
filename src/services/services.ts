import { createContext, useContext } from 'react';
import type { DateTimeInput } from './dateTimeInput';
import type { CreateUploadPart, PhotoPicker, PhotoProcessor } from './photos';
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
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext.');
  return services;
}
