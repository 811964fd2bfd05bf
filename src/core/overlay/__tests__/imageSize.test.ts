import { limitImageSize } from '../imageSize';

describe('limitImageSize', () => {
  it.each([
    [4096, 3072, 2048, 1536],
    [3000, 4000, 1536, 2048],
    [640, 480, 640, 480],
    [10_000, 1, 2048, 1],
  ])('should turn %i x %i into %i x %i', (inputWidth, inputHeight, width, height) => {
    expect(limitImageSize(inputWidth, inputHeight)).toEqual({ width, height });
  });
});
