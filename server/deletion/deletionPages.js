import {
  DELETION_GRACE_DAYS,
  DELETION_RECEIVED_MESSAGE,
} from '@dentwright/domain/accounts/deletion.js';
import { html } from '@dentwright/domain/documents/html.js';
import { renderField } from '../pages/renderField.js';

const CONSEQUENCES = html`<section class="card">
  <h2>What gets deleted</h2>
  <p>
    <strong>Technicians:</strong> your name, e-mail address and password. The estimates you wrote
    stay with the business.
  </p>
  <p>
    <strong>Account owners:</strong> the whole business, with every team member's account and all
    estimates, invoices, customers and photos. First sign in to the app to export your data, which
    works without a subscription, and cancel your subscription under Manage billing.
  </p>
</section>`;

const buildPage = (title, body) => ({
  title,
  content: html`<h1>${title}</h1>
    ${body}`,
});

export function renderEmailForm({ publicUrl, email, fields = {} }) {
  return buildPage(
    'Delete your account',
    html`<p>
        We'll e-mail you a code to confirm that it's you. You can also withdraw a request here.
      </p>
      <form class="card" method="post" action="${publicUrl}/delete-account">
        ${renderField({ name: 'email', label: 'E-mail', type: 'email', autocomplete: 'email', value: email, error: fields.email })}
        <button class="button">Send code</button>
      </form>
      ${CONSEQUENCES}`,
  );
}

export function renderCodeForm({ publicUrl, email, code, fields = {} }) {
  return buildPage(
    'Confirm with your code',
    html`<p>We sent a code to <strong>${email}</strong>.</p>
      ${CONSEQUENCES}
      <form class="card" method="post" action="${publicUrl}/delete-account/confirm">
        <input type="hidden" name="email" value="${email}" />
        ${renderField({ name: 'code', label: 'Code', inputMode: 'numeric', autocomplete: 'one-time-code', value: code, error: fields.code })}
        <!-- A disabled default button keeps the Enter key from choosing deletion. -->
        <button disabled hidden></button>
        <button class="button danger" name="intent" value="delete">Delete my data</button>
        <button class="button secondary" name="intent" value="withdraw">Withdraw my request</button>
      </form>`,
  );
}

export function renderReceivedPage({ publicUrl }) {
  return buildPage(
    DELETION_RECEIVED_MESSAGE,
    html`<p>We'll e-mail you when it's done.</p>
      <p>
        Changed your mind? You have ${DELETION_GRACE_DAYS} days from your first request to withdraw
        it, in the app or <a href="${publicUrl}/delete-account">on this site</a>.
      </p>`,
  );
}

export function renderWithdrawnPage() {
  return buildPage('Your data stays', html`<p>There is no longer a request to delete it.</p>`);
}
