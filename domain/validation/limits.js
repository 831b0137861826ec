export const MAX_NAME_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_TERMS_LENGTH = 2_000;
export const MAX_NOTE_LENGTH = 10_000;
/** The largest amount that a user may enter: 1,000,000.00. */
export const MAX_PRICE_CENTS = 100_000_000;
export const MAX_DENT_COUNT = 999;
export const MAX_DENT_LENGTH_INCHES = 120;
export const MAX_LABOR_HOURS = 100;
export const MIN_VEHICLE_YEAR = 1950;
export const MAX_PHOTOS_PER_PANEL = 10;
/** Removed items count too, since their keys stay in the record. */
export const MAX_COLLECTION_ITEMS = 500;
export const MAX_INVOICE_VEHICLES = 500;
export const MAX_TERMS_DAYS = 365;
export const MAX_LOGO_DATA_URI_LENGTH = 400_000;
export const MAX_SIGNATURE_PATH_LENGTH = 100_000;
/** Keeps a record below the 2 MB that Android's storage can read as one value. */
export const MAX_RECORD_JSON_LENGTH = 1_500_000;
export const MAX_SYNC_CHANGES = 500;
export const MAX_SYNC_REQUEST_BYTES = 5 * 1024 * 1024;
