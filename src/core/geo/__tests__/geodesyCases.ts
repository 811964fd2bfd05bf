/** The distance and bearing references of geodesy.json, with positions as objects. */
import geodesy from './geodesy.json';

export const distanceCases = geodesy.distance.map(({ from, to, ...expected }) => ({
  from: { lat: from[0]!, lng: from[1]! },
  to: { lat: to[0]!, lng: to[1]! },
  ...expected,
}));
