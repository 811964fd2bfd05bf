import { calculateNudgedValue, formatPlacement, parsePlacementField } from '../placementFields';

const PLACEMENT = { centerLat: 60, centerLng: 10, widthMeters: 500, rotationDeg: 0 };

describe('parsePlacementField', () => {
  it.each([
    '49.6',
    '49,6',
    ' 49.6 ',
    '49.6°',
    '+49.6',
    '49.6° N',
    'n49.6',
    "49°36'N",
    '４９．６',
    '\u200E49.6',
  ])('should parse the latitude %j as 49.6', (text) => {
    expect(parsePlacementField('centerLat', text)).toEqual({ changes: { centerLat: 49.6 } });
  });

  it.each(['', '-', '91', '49.6 E', '-49.6 S', '49, 6', '1e1'])(
    'should reject the latitude %j',
    (text) => {
      expect(parsePlacementField('centerLat', text)).toEqual({
        error: 'Enter a latitude from -85 to 85.',
      });
    }
  );

  it.each(['centerLat', 'centerLng'])('should parse a whole position in %s', (field) => {
    expect(parsePlacementField(field, '49.6, -14.2')).toEqual({
      changes: { centerLat: 49.6, centerLng: -14.2 },
    });
  });

  it.each(['-14.2', '\u221214.2', '\u201314,2', '14.2°W'])(
    'should parse the longitude %j as -14.2',
    (text) => {
      expect(parsePlacementField('centerLng', text)).toEqual({ changes: { centerLng: -14.2 } });
    }
  );

  it.each([
    '1500',
    '1 500',
    '1\u202F500',
    '1,500',
    '1.500',
    "1'500",
    '1,500.0',
    '1500 m',
    '1500 metres',
    '1,5 km',
  ])('should parse the width %j as 1500', (text) => {
    expect(parsePlacementField('widthMeters', text)).toEqual({ changes: { widthMeters: 1500 } });
  });

  it('should parse a decimal comma in a width', () => {
    expect(parsePlacementField('widthMeters', '812,5')).toEqual({
      changes: { widthMeters: 812.5 },
    });
  });

  it.each(['', '9', '20001', 'abc', '500 ft', '-500', '50 0', '49.6, 14.2'])(
    'should reject the width %j with the range',
    (text) => {
      expect(parsePlacementField('widthMeters', text)).toEqual({
        error: 'Enter a width from 10 to 20,000 m.',
      });
    }
  );

  it.each([
    ['32.1°', 32.1],
    ['-5', 355],
    ['.5', 0.5],
    ['-,5', 359.5],
    ['360', 0],
  ])('should parse the rotation %j as %d', (text, rotationDeg) => {
    expect(parsePlacementField('rotationDeg', text)).toEqual({ changes: { rotationDeg } });
  });
});

describe('formatPlacement', () => {
  it('should round each value for display', () => {
    const placement = {
      centerLat: 49.6,
      centerLng: -14.20000049,
      widthMeters: 799.97,
      rotationDeg: 359.999,
    };

    expect(formatPlacement(placement)).toEqual({
      centerLat: '49.600000',
      centerLng: '-14.200000',
      widthMeters: '800',
      rotationDeg: '0',
    });
  });
});

describe('calculateNudgedValue', () => {
  it.each([
    ['centerLat', 1, 60.00000898],
    ['centerLng', -1, 9.99998203],
    ['widthMeters', 1, 501],
    ['rotationDeg', -1, 359.5],
  ])('should move %s by %i step to %d', (field, stepCount, expected) => {
    expect(calculateNudgedValue(PLACEMENT, field, stepCount)).toBeCloseTo(expected, 8);
  });

  it('should stop the width at its minimum', () => {
    expect(calculateNudgedValue({ ...PLACEMENT, widthMeters: 10 }, 'widthMeters', -1)).toBe(10);
  });
});
