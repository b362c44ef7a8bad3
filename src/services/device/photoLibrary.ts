import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { PhotoLibrary } from '../photos';

export const devicePhotoLibrary: PhotoLibrary = {
  async savePhoto(url) {
    const { granted } = await requestPermissionsAsync(true, []);
    if (!granted) return 'denied';

    const file = await File.downloadFileAsync(
      url,
      new File(Paths.cache, `deskglow-${Date.now()}.jpg`)
    );
    try {
      await Asset.create(file.uri);
    } finally {
      file.delete();
    }
    return 'saved';
  },
};
