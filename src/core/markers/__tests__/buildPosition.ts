const DEGREES_PER_POINT = 360 / (256 * 2 ** 17);

/** Returns the position that is `x` points east and `y` points south of 0° N 0° E at zoom 17. */
export function buildPosition(x, y) {
  return { lat: -y * DEGREES_PER_POINT, lng: x * DEGREES_PER_POINT };
}
