import { PhotoViewerScreen } from './screens/PhotoViewerScreen';

export const viewerScreens = {
  PhotoViewer: { screen: PhotoViewerScreen },
};
