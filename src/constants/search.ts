/** In characters, for the search box and for the backend's geocoder. */
export const LONGEST_QUERY = 200;
