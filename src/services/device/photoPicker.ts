import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker } from '../photos';

export const devicePhotoPicker: PhotoPicker = {
  // The system picker needs no permission.
  async pickFromLibrary(maxCount) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return assets?.slice(0, maxCount).map(asset => asset.uri) ?? [];
  },
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const uri = (await ImagePicker.launchCameraAsync()).assets?.[0]?.uri;
    return uri ? { status: 'taken', uri } : { status: 'cancelled' };
  },
  async recoverPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },
};
