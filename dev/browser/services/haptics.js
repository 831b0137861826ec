const TAP_DURATION_MS = 5;
const HOLD_DURATION_MS = 20;

// Browsers refuse to vibrate before the first completed touch, and only Chromium has the API.
function playVibration(durationMs) {
  if (navigator.userActivation.hasBeenActive) navigator.vibrate?.(durationMs);
}

export const haptics = {
  playTap: () => playVibration(TAP_DURATION_MS),
  playHold: () => playVibration(HOLD_DURATION_MS),
};
