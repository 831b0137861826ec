/** The largest amount that a user may enter: 1,000,000.00. */
export const MAX_PRICE_CENTS = 100_000_000;
