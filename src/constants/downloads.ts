/** A download needs this many times its size in free space. */
export const SPACE_FACTOR = 1.2;

/** A request for more than this asks before it uses mobile data. */
export const LARGE_DOWNLOAD_BYTES = 25e6;

/** A transfer may take any time, but may not be silent for this long. */
export const STALL_MS = 20_000;

/** The pauses between tries that gain nothing. After the last try, the download has failed. */
export const RETRY_DELAYS_MS = [500, 3000];

/** The newest layout of a package file that this version of the app can read. */
export const NEWEST_PACKAGE_FORMAT = 1;

/** How far "this area" reaches. */
export const AREA_RADIUS_NM = 25;

export const OUTDATED_WARNING =
  'Outdated charts can misplace the aircraft. Update the app and the database first, then the charts.';
