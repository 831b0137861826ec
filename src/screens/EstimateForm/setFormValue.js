/** Sets a field as if the user had, which also clears an error that the new value resolves. */
export function setFormValue(form, name, value) {
  form.setValue(name, value, {
    shouldDirty: true,
    shouldValidate: form.getFieldState(name).invalid,
  });
}
