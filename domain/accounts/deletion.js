/** Days between a deletion request and its execution, during which it can be withdrawn. */
export const DELETION_GRACE_DAYS = 7;

export const DELETION_RECEIVED_MESSAGE =
  'Request received; your data will be removed within 30 days';
