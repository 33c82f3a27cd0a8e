export type ProcedureType = 'approach' | 'departure' | 'arrival' | 'diagram' | 'other';

/** lon = a·x + b·y + c and lat = d·x + e·y + f, in PDF points from the bottom left. */
export interface GeoRef {
  a: number;
  b: number;
  c: number;
  d: number;
  e: number;
  f: number;
}

export interface Plate {
  id: string;
  airportIdent: string;
  name: string;
  procType: ProcedureType;
  imagePath: string;
  geoRef: GeoRef | null;
}
