import { LAPSED_SHOP, SAMPLE_PASSWORD, WORKING_SHOP } from '../../sampleData/sampleAccounts.js';
import { openApprovalLink, openPublicPage, startApp } from '../systemSteps.js';
import { closeModal, fillField, openFromMenu, tapButton, tapRow, waitForText } from '../uiSteps.js';

const { email } = WORKING_SHOP.owner;

const SIGNED_OUT_SCENES = {
  'account-sign-in': [startApp(), waitForText('New to Dentwright?')],
  'account-reset': [tapButton('Reset password'), waitForText('Send code')],
  'account-new-password': [tapButton('I already have a code'), waitForText('Save and sign in')],
  'account-join': [
    tapButton('Back'),
    tapButton('Back'),
    tapButton('Join a team'),
    waitForText('Join team'),
  ],
  'account-wrong-password': [
    tapButton('Back'),
    fillField('E-mail', LAPSED_SHOP.owner.email),
    fillField('Password', 'not the password'),
    tapButton('Sign in'),
    waitForText('Incorrect password'),
  ],
  'account-lapsed-owner': [
    fillField('Password', SAMPLE_PASSWORD),
    tapButton('Sign in'),
    waitForText('Manage billing'),
  ],
  'account-lapsed-technician': [
    tapButton('Back to sign-in'),
    fillField('E-mail', LAPSED_SHOP.technicians[0].email),
    fillField('Password', SAMPLE_PASSWORD),
    tapButton('Sign in'),
    waitForText('Ask your account owner to renew'),
  ],
  'account-create': [
    tapButton('Back to sign-in'),
    tapButton('Create account'),
    waitForText('Business name'),
  ],
  'account-subscription-required': [
    fillField('Your name', 'Noor Haddad'),
    fillField('E-mail', 'noor@haddaddent.test'),
    fillField('Password', SAMPLE_PASSWORD),
    fillField('Business name', 'Haddad Dent'),
    tapButton('Create account'),
    waitForText('Subscription required'),
  ],
  'account-deletion-received': [
    tapButton('Request data deletion'),
    waitForText('Delete the whole business?'),
    closeModal(tapButton('Request deletion')),
    waitForText('Request received'),
  ],
};

const SETTINGS_SCENES = {
  'team-list': [
    startApp(),
    waitForText('Up to date'),
    openFromMenu('Team'),
    waitForText('Members'),
  ],
  'team-member-menu': [tapRow('Tess Okafor'), waitForText('Remove from team')],
  'team-remove': [tapButton('Remove from team'), waitForText('Remove Tess Okafor?')],
  'team-invite': [closeModal(), tapButton('Invite a technician'), waitForText('Send invitation')],
  'team-invited': [
    fillField('E-mail', 'sam@summitdent.test'),
    closeModal(tapButton('Send invitation')),
    waitForText('Code valid'),
  ],
  'settings-main': [openFromMenu('Settings'), waitForText('Your data')],
  'settings-profile': [tapRow('Olivia Marsh'), waitForText('Your name')],
  'settings-password': [
    tapButton('Back'),
    tapButton('Change password'),
    waitForText('Current password'),
  ],
  'settings-business': [tapButton('Back'), tapRow('Business details'), waitForText('Choose logo')],
  'settings-sign-out': [tapButton('Back'), tapButton('Sign out'), waitForText('Sign out?')],
  'settings-deletion': [
    closeModal(),
    tapButton('Request data deletion'),
    waitForText('Delete the whole business?'),
  ],
  'account-already-signed-in': [startApp('/join'), waitForText('Sign out to use this link')],
};

const PUBLIC_SCENES = {
  'public-privacy': [openPublicPage('/privacy')],
  'public-invitation': [openPublicPage('/open/join?email=sam@summitdent.test&code=12345678')],
  'public-error': [openPublicPage('/open/join')],
  'public-deletion': [openPublicPage('/delete-account')],
  'public-deletion-code': [
    fillField('E-mail', email),
    tapButton('Send code'),
    waitForText('Confirm with your code'),
  ],
  'public-estimate': [openApprovalLink('Dana Whitfield', 'customer')],
  'public-supplement': [openApprovalLink('Hannah Ostrowski', 'insurer')],
  'public-approved': [openApprovalLink('Marcus Bell', 'customer')],
  'public-expired-link': [openPublicPage('/e/expired')],
};

export const ACCOUNT_TOURS = [
  { email, scenes: SETTINGS_SCENES },
  { scenes: SIGNED_OUT_SCENES },
  { email, scenes: PUBLIC_SCENES },
];
