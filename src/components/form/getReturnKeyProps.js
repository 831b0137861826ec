/** Makes the return key move to the field `nextName` while the keyboard stays open. */
export function getReturnKeyProps(form, nextName) {
  if (!nextName) return {};
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}
