import sharp from 'sharp';

const WIDTH = 960;
const HEIGHT = 720;
const STRIPE_SPACING_PIXELS = 64;
const DISTORTION_PIXELS = 70;
const PAINT_RGB = [28, 52, 96];
const REFLECTION_RGB = [226, 234, 244];

/** Draws dents as a technician photographs them: bending the reflection of a striped light board. */
export function drawDentPhoto(variant) {
  const dents = [1, 2, 3].map((index) => ({
    x: (WIDTH * index) / 4,
    y: HEIGHT * (0.5 + 0.25 * Math.sin(variant * 1.7 + index * 2.3)),
    radius: 64 + 22 * Math.cos(variant + index),
  }));
  const pixels = Buffer.alloc(WIDTH * HEIGHT * 3);

  for (let y = 0; y < HEIGHT; y += 1) {
    for (let x = 0; x < WIDTH; x += 1) {
      let reflectedY = y + (x - WIDTH / 3) ** 2 / (WIDTH * 6);
      for (const dent of dents) {
        const squaredDistance = (x - dent.x) ** 2 + (y - dent.y) ** 2;
        reflectedY += DISTORTION_PIXELS * Math.exp(-squaredDistance / dent.radius ** 2);
      }
      const stripe = Math.sin((2 * Math.PI * reflectedY) / STRIPE_SPACING_PIXELS);
      const brightness = Math.min(1, Math.max(0, stripe * 4)) * Math.sin((Math.PI * y) / HEIGHT);
      for (let channel = 0; channel < 3; channel += 1) {
        pixels[(y * WIDTH + x) * 3 + channel] =
          PAINT_RGB[channel] + (REFLECTION_RGB[channel] - PAINT_RGB[channel]) * brightness;
      }
    }
  }
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
    .jpeg()
    .toBuffer();
}
