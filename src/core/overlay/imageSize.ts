const MAX_IMAGE_SIDE_PX = 2048;

/** Scales down to the server's limit on the long side, keeping the aspect ratio. Never enlarges. */
export function limitImageSize(width: number, height: number): { width: number; height: number } {
  const scale = Math.min(1, MAX_IMAGE_SIDE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
