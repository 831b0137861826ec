const COIN_TAP = {
  title: 'Tap to add a dent',
  message: "Pick a size below, then tap a panel's circle once for each dent.",
  hint: 'Adds one dent',
};

const INCH_TAP = {
  ...COIN_TAP,
  message: "Set the length below, then tap a panel's circle once for each dent.",
};

const HAIL_TAP = {
  title: 'Tap to count hail',
  message: "Tap a panel's circle and enter its dent count. Tap the next panel to move on.",
  hint: 'Selects the panel for the count keypad',
};

const TAP_BY_ENTRY_MODE = {
  coin: COIN_TAP,
  flat: COIN_TAP,
  inch: INCH_TAP,
  hailCount: HAIL_TAP,
  hailCountWithSize: HAIL_TAP,
};

const HOLD = {
  title: 'Press and hold for details',
  message: 'Hold a circle to correct its dents, or add aluminum, R&I, a note and photos.',
};

/** The wording shared by the help sheet, the first-run guide and the circles' spoken hints. */
export function getGestureHelp(entryMode) {
  return { tap: TAP_BY_ENTRY_MODE[entryMode], hold: HOLD };
}
