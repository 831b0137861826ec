const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;

// A FlashMessage under a native modal is dimmed and cannot be pressed, so the focused screen and
// each open sheet register a host of their own, and the toast follows the topmost one.
const hosts = [];
let currentToast = null;
let pinnedToast = null;
let hideTimer = null;

function renderCurrentToast() {
  const topHost = hosts[hosts.length - 1];
  for (const host of hosts) {
    host.showMessage(host === topHost ? (currentToast ?? pinnedToast) : null);
  }
}

/** `tone` is `info` or `error`. A new toast replaces the current one. */
export function showToast({ message, tone = 'info', actionLabel, onAction }) {
  const isLongLived = Boolean(actionLabel) || tone === 'error';
  currentToast = { message, tone, actionLabel, onAction };
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, isLongLived ? DURATION_WITH_ACTION_MS : DURATION_MS);
  renderCurrentToast();
}

/** Shows `toast` whenever no other one is shown, until the returned function is called. */
export function pinToast(toast) {
  pinnedToast = toast;
  hideToast();
  return () => {
    pinnedToast = null;
    renderCurrentToast();
  };
}

export function showUndoToast(message, onUndo) {
  showToast({ message, actionLabel: 'Undo', onAction: onUndo });
}

export function hideToast() {
  currentToast = null;
  clearTimeout(hideTimer);
  renderCurrentToast();
}

/** Returns a function that unregisters `host`, a FlashMessage instance. */
export function registerToastHost(host) {
  hosts.push(host);
  if (currentToast || pinnedToast) renderCurrentToast();

  return () => {
    hosts.splice(hosts.indexOf(host), 1);
    if (!currentToast && !pinnedToast) return;
    host.showMessage(null);
    renderCurrentToast();
  };
}
