import { useState } from 'react';
import { useStore } from 'react-redux';
import { selectRemainingPhotoCount } from '../../redux/photos/photoSelectors.js';
import { addPhoto } from '../../redux/photos/photoThunks.js';
import { PermissionDeniedError } from '../../services/interfaces.js';
import { useServices } from '../../services/ServicesContext.js';
import { showErrorToast } from '../shared/errors/showErrorToast.js';

export const PERMISSION_DENIED_MESSAGE = 'Allow camera access in Settings to add photos';

/** The camera's permission and the photo library. `isDenied` describes the latest attempt. */
export function usePhotoSources() {
  const store = useStore();
  const { camera, photoPicker } = useServices();
  const [isDenied, setIsDenied] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  async function requestCamera() {
    const isGranted = await camera.requestPermission();
    setIsDenied(!isGranted);
    return isGranted;
  }

  async function pickPhotos(target) {
    try {
      const limit = selectRemainingPhotoCount(store.getState(), target);
      const pickedPhotos = await photoPicker.pickPhotos({ limit });
      setIsDenied(false);
      setIsSaving(true);
      for (const { uri } of pickedPhotos) {
        // One unreadable file must not keep the others out.
        await store.dispatch(addPhoto({ ...target, sourceUri: uri })).catch(showErrorToast);
      }
    } catch (error) {
      if (error instanceof PermissionDeniedError) setIsDenied(true);
      else showErrorToast(error);
    } finally {
      setIsSaving(false);
    }
  }

  return { isDenied, isSaving, requestCamera, pickPhotos };
}
