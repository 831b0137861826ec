/** Opens the browser's file chooser. Resolves with an empty array when the user cancels. */
export function chooseFiles({ accept, multiple = false }) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  // A detached input can be garbage collected while its chooser is open.
  document.body.append(input);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}
