import { launchImageLibrary } from 'react-native-image-picker';
import { STORED_PHOTO_EDGE_PIXELS } from '@dentwright/domain/photos/photoLimits.js';
import { DEFAULT_LOGO_EDGE_PIXELS, PermissionDeniedError } from '../interfaces.js';

const PNG_BASE64_PREFIX = 'iVBOR';

async function pickImages({ maxEdgePixels, ...options }) {
  // The library resolves on errors and on cancellation too.
  const { errorCode, errorMessage, assets } = await launchImageLibrary({
    mediaType: 'photo',
    // Together these force a re-encoding; without it a HEIC file can arrive labelled as JPEG.
    assetRepresentationMode: 'compatible',
    quality: 0.9,
    maxWidth: maxEdgePixels,
    maxHeight: maxEdgePixels,
    ...options,
  });
  if (errorCode === 'permission') throw new PermissionDeniedError('Photo library access is denied');
  if (errorCode) throw new Error(`The photo picker failed with code ${errorCode}: ${errorMessage}`);
  return assets ?? [];
}

export const photoPicker = {
  async pickPhotos({ limit }) {
    const assets = await pickImages({
      selectionLimit: limit,
      maxEdgePixels: STORED_PHOTO_EDGE_PIXELS,
    });
    // The picker of older Android versions ignores `selectionLimit`.
    return assets.slice(0, limit).map(({ uri }) => ({ uri }));
  },

  async pickLogo({ maxEdgePixels = DEFAULT_LOGO_EDGE_PIXELS } = {}) {
    const [asset] = await pickImages({ selectionLimit: 1, includeBase64: true, maxEdgePixels });
    if (!asset) return null;
    // `asset.type` names the original format, not the re-encoded one.
    const mimeType = asset.base64.startsWith(PNG_BASE64_PREFIX) ? 'image/png' : 'image/jpeg';
    return `data:${mimeType};base64,${asset.base64}`;
  },
};
