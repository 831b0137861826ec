/**
 * A phone's modal has no name, and a screen reader starts at its title. A browser's dialog needs a
 * name, and react-native-actions-sheet passes no label on to its Modal.
 */
export function labelSheetDialogs() {
  const observer = new MutationObserver((mutations) => {
    for (const { target } of mutations) {
      const dialog = target.closest('[role="dialog"]:not([aria-label])');
      if (dialog) labelDialog(dialog);
    }
  });

  function labelDialog(dialog) {
    const heading = dialog.querySelector('[role="heading"]');
    // A sheet renders its content only after it has measured the window.
    if (heading) dialog.ariaLabel = heading.textContent;
    else observer.observe(dialog, { subtree: true, childList: true });
  }

  observer.observe(document.body, { subtree: true, attributeFilter: ['role'] });
}
