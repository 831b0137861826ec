import { DELETION_GRACE_DAYS } from '@dentwright/domain/accounts/deletion.js';
import { html } from '@dentwright/domain/documents/html.js';

export function renderPrivacyPage({ publicUrl, mailFrom }) {
  return {
    title: 'Privacy',
    content: html`<h1>Privacy</h1>
      <p>
        Dentwright keeps what a dent repair business needs to write estimates and get paid. It shows
        no ads, has no analytics or tracking, sets no cookies and sells nothing about you.
      </p>
      <section class="card">
        <h2>What we keep</h2>
        <ul>
          <li>
            <strong>Your account:</strong> name, e-mail address, role, a one-way hash of your
            password, and the day each sign-in was last used.
          </li>
          <li>
            <strong>The business:</strong> its name, contact details, logo, time zone, prices,
            technician pay, subscription status and billing customer number.
          </li>
          <li>
            <strong>Its work:</strong> customers' names and contact details, vehicles with VIN and
            plate, insurance claim details, notes, estimates, invoices and recorded payments.
          </li>
          <li>
            <strong>Approvals:</strong> who approved or declined an estimate, when, and their
            signature if they signed.
          </li>
          <li>
            <strong>Photos</strong> that you add to an estimate. The server removes their location
            and other camera data.
          </li>
          <li>
            <strong>Attempt counters</strong> that stop password guessing. They hold a one-way hash
            of the e-mail or network address and expire within an hour.
          </li>
        </ul>
        <p>
          We never ask for your location or contacts, and never see card numbers. Server logs hold
          no personal data.
        </p>
      </section>
      <section class="card">
        <h2>On your phone</h2>
        <p>
          The app keeps a copy of your work so that it runs without a signal. It uses the camera
          only to take photos and scan VINs, and reads only the photos and files that you pick. VINs
          are decoded on the phone. Everything sent to the server is encrypted in transit.
        </p>
      </section>
      <section class="card">
        <h2>Who sees it</h2>
        <ul>
          <li>
            The account owner sees all of the business's data. A technician sees their own work and
            what the team shares.
          </li>
          <li>
            Anyone with an approval link sees that one estimate until the link expires or is
            revoked.
          </li>
          <li>Our mail provider delivers invitations, codes and confirmations to your address.</li>
          <li>The billing portal receives the business's account number when an owner opens it.</li>
        </ul>
      </section>
      <section class="card">
        <h2>Export and deletion</h2>
        <p>
          We keep data until you ask us to delete it, in the app's Settings or
          <a href="${publicUrl}/delete-account">on this site</a>. You have ${DELETION_GRACE_DAYS}
          days to change your mind, and it is gone within 30 days. A technician's request removes
          their personal data and leaves their estimates with the business. An owner's request
          removes the whole business. Owners can download all data and photos at any time, with or
          without a subscription.
        </p>
        <p>If you are a repair shop's customer, ask that shop about the data it entered.</p>
      </section>
      <p class="muted">Questions? Write to ${mailFrom}.</p>`,
  };
}
