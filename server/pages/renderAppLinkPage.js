import { html } from '@dentwright/domain/documents/html.js';

export const APP_LINK_TITLES = { join: 'Join your team', reset: 'Reset your password' };

/** Mail clients remove `dentwright://` links, so mails link to this page, which offers one. */
export function renderAppLinkPage({ action, email, code }) {
  const title = APP_LINK_TITLES[action];
  const appUrl = `dentwright://${action}?${new URLSearchParams({ email, code })}`;
  return {
    title,
    content: html`<h1>${title}</h1>
      <p>Continue on the phone that has Dentwright installed.</p>
      <a class="button" href="${appUrl}">Open Dentwright</a>
      <section class="card">
        <h2>On another device?</h2>
        <p>
          Start from the app's sign-in screen, and enter <strong>${email}</strong> and the code
          <strong>${code}</strong>.
        </p>
      </section>`,
  };
}
