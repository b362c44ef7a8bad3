import './preview.css';
import { deviceCryptoService } from '@/services/device/crypto';
import { devicePhotoPicker } from '@/services/device/photoPicker';
import { devicePhotoProcessor } from '@/services/device/photoProcessor';
import type { Services } from '@/services/services';
import { getDevelopmentApiUrl } from '../apiUrl';
import { createFakePushService } from '../fakePushService';
import { createFakeReminderService } from '../fakeReminderService';
import { createFakeWidgetService } from '../fakeWidgetService';
import { browserFileService, browserPhotoLibrary } from './browserFiles';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';

const SESSION_KEY = 'session';

export const browserServices: Services = {
  // The end-to-end tests store the address of their own server.
  apiUrl: localStorage.getItem('apiUrl') ?? getDevelopmentApiUrl(location.hostname),
  tokenStorage: {
    load: async () => localStorage.getItem(SESSION_KEY),
    save: async value => localStorage.setItem(SESSION_KEY, value),
    clear: async () => localStorage.removeItem(SESSION_KEY),
  },
  push: createFakePushService(),
  photoPicker: devicePhotoPicker,
  photoProcessor: devicePhotoProcessor,
  createUploadPart: async ({ uri, name, type }) =>
    new File([await (await fetch(uri)).blob()], name, { type }),
  DateTimeInput: BrowserDateTimeInput,
  photoLibrary: browserPhotoLibrary,
  crypto: deviceCryptoService,
  files: browserFileService,
  reminders: createFakeReminderService(),
  widget: createFakeWidgetService(),
};
