import { fitImageSize } from '@dentwright/domain/photos/fitImageSize.js';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';
import { readExifOrientation } from './readExifOrientation.js';

/** For each EXIF orientation, the clockwise rotation and the mirroring after it that undo it. */
const ORIENTATION_CORRECTIONS = {
  2: { isMirrored: true },
  3: { degrees: 180 },
  4: { degrees: 180, isMirrored: true },
  5: { degrees: 90, isMirrored: true },
  6: { degrees: 90 },
  7: { degrees: 270, isMirrored: true },
  8: { degrees: 270 },
};

async function correctOrientation(image, orientation) {
  const { degrees, isMirrored } = ORIENTATION_CORRECTIONS[orientation] ?? {};
  const rotatedImage = degrees ? await image.rotateAsync(degrees) : image;
  return isMirrored ? rotatedImage.mirrorHorizontallyAsync() : rotatedImage;
}

/** Writes an upright, scaled copy of an image, and returns the temporary file's path. */
export async function saveScaledJpeg(sourcePath, { maxEdgePixels, quality }) {
  const original = await Images.loadFromFileAsync(sourcePath);
  const { width, height } = fitImageSize(original, maxEdgePixels);
  const scaled = await original.resizeAsync(width, height);
  // UIImage applies the EXIF orientation when it decodes; Android's BitmapFactory does not.
  const upright =
    Platform.OS === 'android'
      ? await correctOrientation(scaled, await readExifOrientation(sourcePath))
      : scaled;
  const scaledPath = await upright.saveToTemporaryFileAsync('jpg', Math.round(quality * 100));
  // A PDF scales many photos in a row, faster than the garbage collector frees their bitmaps.
  new Set([original, scaled, upright]).forEach((image) => image.dispose());
  return scaledPath;
}
