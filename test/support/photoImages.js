import sharp from 'sharp';

const RED = { r: 255, g: 0, b: 0 };
const BLUE = { r: 0, g: 0, b: 255 };

/** A sharp pipeline for a blue image whose top left quadrant is red. */
export function createMarkedImage({ width = 80, height = 60 } = {}) {
  const marker = { width: width / 2, height: height / 2, channels: 3, background: RED };
  return sharp({ create: { width, height, channels: 3, background: BLUE } }).composite([
    { input: { create: marker }, top: 0, left: 0 },
  ]);
}

export const createTestJpeg = (size) => createMarkedImage(size).jpeg().toBuffer();

/** Names the quadrant of the stored pixels that is red, ignoring any EXIF orientation. */
export async function findMarkedQuadrant(image) {
  const redValues = await sharp(image)
    .resize(2, 2, { fit: 'fill' })
    .extractChannel('red')
    .raw()
    .toBuffer();
  const quadrants = ['top left', 'top right', 'bottom left', 'bottom right'];
  return quadrants[redValues.indexOf(Math.max(...redValues))];
}
