import { DELETION_GRACE_DAYS } from '@dentwright/domain/accounts/deletion.js';
import { CODE_LIFETIME_MINUTES, INVITATION_LIFETIME_DAYS } from '../codes/oneTimeCodes.js';

const buildMail = (to, subject, paragraphs) => ({
  to,
  subject,
  text: [...paragraphs, 'Dentwright'].join('\n\n'),
});

const buildAppLink = (publicUrl, action, parameters) =>
  `${publicUrl}/open/${action}?${new URLSearchParams(parameters)}`;

// Line breaks in a name would let its author add paragraphs to a mail that we send.
const collapseWhitespace = (text) => text.replace(/\s+/g, ' ');

export function buildInvitationMail({ publicUrl, email, code, ownerName, businessName }) {
  return buildMail(email, collapseWhitespace(`Join ${businessName} on Dentwright`), [
    `Your invitation code is ${code}`,
    collapseWhitespace(`${ownerName} invited you to write estimates for ${businessName}.`),
    'Install Dentwright, join the team from the sign-in screen, and enter this address and the code. Or open this link on your phone:',
    buildAppLink(publicUrl, 'join', { email, code }),
    `The code works once, for ${INVITATION_LIFETIME_DAYS} days. If you weren't expecting it, ignore this e-mail.`,
  ]);
}

export function buildResetMail({ publicUrl, email, code }) {
  return buildMail(email, 'Reset your Dentwright password', [
    `Your reset code is ${code}`,
    'Enter it in the app to choose a new password. Or open this link on your phone:',
    buildAppLink(publicUrl, 'reset', { email, code }),
    `The code works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, ignore this e-mail and your password stays the same.`,
  ]);
}

export function buildDeletionCodeMail({ email, code, role }) {
  return buildMail(email, 'Confirm your Dentwright deletion request', [
    `Your confirmation code is ${code}`,
    role === 'owner'
      ? "You are the account owner, so deleting your data removes the whole business: every team member's account and all estimates, invoices, customers and photos. To keep a copy, sign in to the app and export your data first."
      : 'Deleting your data removes your name, e-mail address and password. The estimates you wrote stay with the business.',
    `After you confirm, you have ${DELETION_GRACE_DAYS} days to change your mind.`,
    `The code works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, ignore this e-mail and nothing changes.`,
  ]);
}

export function buildDeletionDoneMail({ email, role }) {
  return buildMail(email, 'Your Dentwright data has been deleted', [
    role === 'owner'
      ? "As you asked, we deleted your account and your business, with its team members' accounts, estimates, invoices, customers and photos."
      : 'As you asked, we deleted your account and personal data. The estimates you wrote stay with the business, without your name.',
    'We no longer keep this address.',
  ]);
}
