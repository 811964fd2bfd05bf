/** The tests cannot run Java, so they check that the installed source has the opacity patch. */

import { readFileSync } from 'node:fs';

function readSourceLines(fileName) {
  const path = require.resolve(`react-native-maps/android/src/main/java/com/rnmaps/${fileName}`);
  return readFileSync(path, 'utf8')
    .split('\n')
    .map((line) => line.trim());
}

describe("react-native-maps' Android overlay", () => {
  it.each([
    [
      'convert opacity to transparency',
      'fabric/OverlayManager.java',
      'view.setTransparency(1 - value);',
    ],
    ['be opaque by default', 'maps/MapOverlay.java', 'transparency = 0;'],
    [
      'apply transparency at creation',
      'maps/MapOverlay.java',
      'options.transparency(transparency);',
    ],
    [
      'apply transparency when the image loads',
      'maps/MapOverlay.java',
      'this.groundOverlay.setTransparency(this.transparency);',
    ],
  ])('should %s', (_behavior, fileName, expectedLine) => {
    expect(readSourceLines(fileName)).toContain(expectedLine);
  });
});
