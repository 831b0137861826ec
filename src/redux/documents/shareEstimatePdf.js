import {
  getDocumentName,
  listDocumentPhotos,
  renderEstimateDocument,
} from '@dentwright/domain/documents/estimate/estimateDocument.js';
import { loadPhotoDataUris } from '../photos/loadPhotoDataUris.js';
import { selectDocumentSettings } from '../settings/settingsSelectors.js';
import { sharePdf } from './sharePdf.js';

/**
 * Shares one `EstimateVersion` of `estimate`. Resolves with the number of photos left out because
 * they are neither on this phone nor reachable.
 */
export function shareEstimatePdf({ estimate, version, includesPhotos = false }) {
  return async (dispatch, getState) => {
    const listedPhotos = includesPhotos ? listDocumentPhotos(estimate, version) : [];
    const dataUris = await dispatch(
      loadPhotoDataUris({ estimateId: estimate.id, photoIds: listedPhotos.map(({ id }) => id) }),
    );
    const photos = listedPhotos
      .filter(({ id }) => dataUris[id])
      .map(({ id, caption }) => ({ src: dataUris[id], caption }));

    const html = renderEstimateDocument({
      version,
      settings: selectDocumentSettings(getState()),
      photos,
    });
    await dispatch(sharePdf({ html, name: getDocumentName(version) }));
    return { missingPhotoCount: listedPhotos.length - photos.length };
  };
}
