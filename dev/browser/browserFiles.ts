import { getDocumentAsync } from 'expo-document-picker';
import type { FileService } from '@/services/files';
import type { PhotoLibrary } from '@/services/photos';

function downloadBlob(fileName: string, blob: Blob): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
}

export const browserFileService: FileService = {
  async pickFile(mimeTypes) {
    const file = (await getDocumentAsync({ type: mimeTypes })).assets?.[0]?.file;
    return file ? { uri: URL.createObjectURL(file), name: file.name, type: file.type } : null;
  },
  exportJson: async (fileName, json) => downloadBlob(fileName, new Blob([json])),
};

export const browserPhotoLibrary: PhotoLibrary = {
  async savePhoto(url) {
    downloadBlob('deskglow.jpg', await (await fetch(url)).blob());
    return 'saved';
  },
};
