const TAP_DURATION_MS = 5;
const HOLD_DURATION_MS = 20;

// Browsers refuse to vibrate before the first completed touch, and only Chromium has the API.
function vibrate(durationMs) {
  if (navigator.userActivation.hasBeenActive) navigator.vibrate?.(durationMs);
}

export const haptics = {
  playTap: () => vibrate(TAP_DURATION_MS),
  playHold: () => vibrate(HOLD_DURATION_MS),
};
