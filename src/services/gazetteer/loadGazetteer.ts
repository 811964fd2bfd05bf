/** Reads the files that `npm run generate:gazetteer` writes. The data is from GeoNames (CC BY 4.0). */

import { decodeGazetteer, type Gazetteer } from '../../core/gazetteer';

export function loadGazetteer(): Gazetteer {
  // `require` inside the function defers the evaluation of both modules from app start to this call.
  return decodeGazetteer({
    ...require('./placeNames.generated.json'),
    ...require('./placeLocations.generated.json'),
  });
}
