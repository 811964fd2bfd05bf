import { projectPosition } from '../projection';

describe('projectPosition', () => {
  it('should put the north-east corner of the world half a world size from the origin', () => {
    const { x, y } = projectPosition({ lat: 85.051129, lng: 180 }, 2);

    expect(x).toBeCloseTo(512);
    expect(y).toBeCloseTo(-512);
  });
});
