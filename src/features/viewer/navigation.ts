import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { PhotoViewerScreen } from './screens/PhotoViewerScreen';

/** The back swipe would compete with the swipe between photos. */
const viewerOptions: NativeStackNavigationOptions = { animation: 'fade', gestureEnabled: false };

export const viewerScreens = {
  PhotoViewer: { screen: PhotoViewerScreen, options: viewerOptions },
};
