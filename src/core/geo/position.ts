/** A point on the WGS84 datum, in decimal degrees. */
export interface Position {
  lat: number;
  lng: number;
}
