import { html } from '@dentwright/domain/documents/html.js';

/** Renders a labelled input, with its `error` if it has one. */
export function renderField({
  name,
  label,
  value = '',
  error,
  type = 'text',
  inputMode,
  autocomplete = 'off',
  required = true,
}) {
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${type}"
      value="${value}"
      autocomplete="${autocomplete}"
      ${inputMode && html`inputmode="${inputMode}"`}
      ${required && 'required'}
      ${error && html`aria-invalid="true" aria-describedby="${name}-error" autofocus`}
    />
    ${error && html`<p class="field-error" id="${name}-error" role="alert">${error}</p>`}
  </div>`;
}
