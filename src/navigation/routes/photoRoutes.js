import { CameraScreen } from '../../screens/Camera/CameraScreen.js';
import { PhotoViewerScreen } from '../../screens/PhotoViewer/PhotoViewerScreen.js';

export const photoRoutes = [
  { name: 'Camera', component: CameraScreen },
  // The swipe back on iOS would take the swipe to the previous photo.
  { name: 'PhotoViewer', component: PhotoViewerScreen, options: { gestureEnabled: false } },
];
