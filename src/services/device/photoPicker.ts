import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PhotoPicker } from '../photos';

const IOS_DISMISSAL_DURATION_MS = 500;

/**
 * On iOS the picker resolves while it is still closing, with no event for the end. UIKit can drop
 * a modal, such as the crop screen, that is presented during that transition.
 */
async function waitForDismissal(): Promise<void> {
  if (Platform.OS === 'ios')
    await new Promise(resolve => setTimeout(resolve, IOS_DISMISSAL_DURATION_MS));
}

export const devicePhotoPicker: PhotoPicker = {
  // The system picker needs no permission.
  async pickFromLibrary(maxCount) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    await waitForDismissal();
    return assets?.slice(0, maxCount).map(asset => asset.uri) ?? [];
  },
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    const uri = (await ImagePicker.launchCameraAsync()).assets?.[0]?.uri;
    await waitForDismissal();
    return uri ? { status: 'taken', uri } : { status: 'cancelled' };
  },
  async recoverPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
  },
};
