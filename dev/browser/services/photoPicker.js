import { DEFAULT_LOGO_EDGE_PIXELS } from '../../../src/services/interfaces.js';
import { chooseFiles } from './chooseFiles.js';
import { scaleImageToDataUri } from './scaleImage.js';

export const photoPicker = {
  async pickPhotos({ limit }) {
    const chosenFiles = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
    return chosenFiles.slice(0, limit).map((file) => ({ uri: URL.createObjectURL(file) }));
  },

  async pickLogo({ maxEdgePixels = DEFAULT_LOGO_EDGE_PIXELS } = {}) {
    const [file] = await chooseFiles({ accept: 'image/png,image/jpeg' });
    if (!file) return null;
    const type = file.type === 'image/jpeg' ? file.type : 'image/png';
    return scaleImageToDataUri(file, { maxEdgePixels, type });
  },
};
