let count = 0;

export const box = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

/** A row of one of the FAA's layers. Left alone, it is a Class B shelf from 3,000 to 10,000. */
export const airspaceRow = (fields = {}, ...rings) => ({
  type: 'Feature',
  properties: {
    OBJECTID: ++count,
    GLOBAL_ID: `row ${count}`,
    NAME: 'TEST CLASS B',
    LOCAL_TYPE: 'CLASS_B',
    LOWER_VAL: 3000,
    LOWER_UOM: 'FT',
    LOWER_CODE: 'MSL',
    UPPER_VAL: 10_000,
    UPPER_UOM: 'FT',
    UPPER_CODE: 'MSL',
    ...fields,
  },
  geometry: { type: 'Polygon', coordinates: rings.length > 0 ? rings : [box(-100, 40, -99, 41)] },
});

export const specialUseRow = (NAME, TYPE_CODE, fields = {}, ...rings) =>
  airspaceRow(
    { NAME, TYPE_CODE, LOCAL_TYPE: undefined, TIMESOFUSE: 'BY NOTAM', ...fields },
    ...rings,
  );

export const collection = (features, more = {}) =>
  JSON.stringify({ type: 'FeatureCollection', ...more, features });
