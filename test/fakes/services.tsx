import { createHash, randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';
import { createFakePushService } from '../../dev/fakePushService';
import { createFakeReminderService } from '../../dev/fakeReminderService';
import { createFakeWidgetService } from '../../dev/fakeWidgetService';
import { createFakeFileService, createFakePhotoLibrary } from './files';
import { createFakePhotoPicker, createFakeUploadPart, fakePhotoProcessor } from './photos';

export function createFakeTokenStorage(initialValue = null) {
  let storedValue = initialValue;
  return {
    load: async () => storedValue,
    save: async value => void (storedValue = value),
    clear: async () => void (storedValue = null),
  };
}

/** Takes an ISO 8601 string. */
function FakeDateTimeInput({ label, value, onChange }) {
  return (
    <TextInput
      aria-label={label}
      value={value.toISOString()}
      onChangeText={text => onChange(new Date(text))}
    />
  );
}

export function createFakeServices(apiUrl) {
  return {
    apiUrl,
    tokenStorage: createFakeTokenStorage(),
    push: createFakePushService(),
    photoPicker: createFakePhotoPicker(),
    photoProcessor: fakePhotoProcessor,
    createUploadPart: createFakeUploadPart,
    DateTimeInput: FakeDateTimeInput,
    photoLibrary: createFakePhotoLibrary(),
    crypto: {
      generateUuid: randomUUID,
      computeSha256: async text => createHash('sha256').update(text).digest('hex'),
    },
    files: createFakeFileService(),
    reminders: createFakeReminderService(),
    widget: createFakeWidgetService(),
  };
}
