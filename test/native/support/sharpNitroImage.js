import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { buffersByPath } from './memoryFileSystem.js';

async function createImage(pipeline) {
  const { data, info } = await pipeline.png().toBuffer({ resolveWithObject: true });
  return {
    width: info.width,
    height: info.height,
    dispose() {},
    resizeAsync: (width, height) => createImage(sharp(data).resize(width, height, { fit: 'fill' })),
    rotateAsync: (degrees) => createImage(sharp(data).rotate(degrees)),
    mirrorHorizontallyAsync: () => createImage(sharp(data).flop()),
    cropAsync: (left, top, right, bottom) =>
      createImage(sharp(data).extract({ left, top, width: right - left, height: bottom - top })),
    async toRawPixelDataAsync() {
      const pixels = await sharp(data).ensureAlpha().raw().toBuffer();
      return { buffer: Uint8Array.from(pixels).buffer, width: info.width, height: info.height };
    },
    async saveToTemporaryFileAsync(format, quality) {
      const path = `/temporary/${randomUUID()}.${format}`;
      buffersByPath.set(path, await sharp(data).toFormat(format, { quality }).toBuffer());
      return path;
    },
  };
}

/** react-native-nitro-image on sharp. Like the library, it applies EXIF orientation only on iOS. */
export const Images = {
  loadFromFileAsync: (path) =>
    createImage(sharp(buffersByPath.get(path), { autoOrient: Platform.OS === 'ios' })),
};
