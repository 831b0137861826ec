/** By `voidCause`, for an invoice that an offline phone issued and the server kept as void. */
export const CONFLICT_TEXTS = {
  duplicate: {
    explanation: 'Another phone had already invoiced a vehicle on it.',
    vehicleLabel: 'Already invoiced',
  },
  changed: {
    explanation: 'A vehicle on it had been changed on another phone.',
    vehicleLabel: 'Changed on another phone',
  },
};
