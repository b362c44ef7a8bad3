import type { Services } from '../services';
import { deviceCryptoService } from './crypto';
import { deviceFileService } from './files';
import { devicePhotoLibrary } from './photoLibrary';
import { deviceReminderService } from './reminders';
import { deviceWidgetService } from './widget';
import { DeviceDateTimeInput } from './DeviceDateTimeInput';
import { devicePhotoPicker } from './photoPicker';
import { devicePhotoProcessor } from './photoProcessor';
import { devicePushService } from './push';
import { deviceTokenStorage } from './tokenStorage';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    tokenStorage: deviceTokenStorage,
    push: devicePushService,
    photoPicker: devicePhotoPicker,
    photoProcessor: devicePhotoProcessor,
    // React Native streams the file from its URI.
    createUploadPart: file => Promise.resolve(file),
    DateTimeInput: DeviceDateTimeInput,
    photoLibrary: devicePhotoLibrary,
    crypto: deviceCryptoService,
    files: deviceFileService,
    reminders: deviceReminderService,
    widget: deviceWidgetService,
  };
}
