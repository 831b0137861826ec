export const MAX_PHOTO_MEGABYTES = 20;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 60_000_000;

/** The longer edge at which photos are kept, on the phone and on the server. */
export const STORED_PHOTO_EDGE_PIXELS = 2000;
