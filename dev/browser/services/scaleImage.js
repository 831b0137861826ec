import { fitImageSize } from '@dentwright/domain/photos/fitImageSize.js';

/** Decoding applies the EXIF orientation, so the result is upright. */
export async function scaleImage(blob, { maxEdgePixels, quality, type = 'image/jpeg' }) {
  const bitmap = await createImageBitmap(blob);
  const { width, height } = fitImageSize(bitmap, maxEdgePixels);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob({ type, quality });
}

export async function scaleImageToDataUri(blob, options) {
  const scaledBlob = await scaleImage(blob, options);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(scaledBlob);
  });
}
