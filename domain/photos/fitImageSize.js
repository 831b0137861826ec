/** Scales a size down, never up, so that its longer edge is at most `maxEdgePixels`. */
export function fitImageSize({ width, height }, maxEdgePixels) {
  const scale = Math.min(1, maxEdgePixels / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
