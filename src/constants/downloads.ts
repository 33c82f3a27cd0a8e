/** A download needs this many times its size in free space. */
export const SPACE_FACTOR = 1.2;

/** A request for more than this asks before it uses mobile data. */
export const LARGE_DOWNLOAD_BYTES = 25e6;

/** A transfer may take any time, but may not be silent for this long. */
export const STALL_MS = 20_000;

/** The pauses between tries that gain nothing. After the last try, the download has failed. */
export const RETRY_DELAYS_MS = [500, 3000];
