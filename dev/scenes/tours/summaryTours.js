import { drawSignature } from '../../../test/e2e/support/summarySteps.js';
import { WORKING_SHOP } from '../../sampleData/sampleAccounts.js';
import { goOffline, startApp } from '../systemSteps.js';
import {
  closeModal,
  fillField,
  holdButton,
  openFromList,
  returnToEstimates,
  selectAction,
  tapButton,
  tapRadio,
  tapRow,
  waitForLabel,
  waitForText,
} from '../uiSteps.js';

const { email } = WORKING_SHOP.owner;

const RETAIL_SCENES = {
  'summary-draft': [
    startApp(),
    holdButton(/^Dana/),
    tapButton('Open summary'),
    waitForText('Mark approved'),
  ],
  'summary-adjustment': [tapButton(/^Discount or add-on/), waitForLabel('Adjust by')],
  'summary-share': [closeModal(), tapButton('Share PDF'), waitForText('without photos')],
  'summary-menu': [closeModal(), tapButton('More actions'), waitForText('Add a line')],
  'summary-line': [tapButton('Add a line'), waitForText('Description')],
  'summary-tax': [closeModal(), selectAction('Sales tax'), waitForText('Tax rate')],
  'summary-photos': [
    closeModal(),
    selectAction('Vehicle photos'),
    ({ page }) => page.locator('img').nth(2).waitFor(),
  ],
  'summary-photo-subject': [tapButton('Choose from library'), waitForText('What does the photo')],
  'summary-hand-over': [
    closeModal(),
    closeModal(),
    selectAction('Hand over'),
    waitForText('Hand over to'),
  ],
  'signature-review': [closeModal(), tapButton('Get signature'), waitForText('Continue to sign')],
  'signature-pad': [goOffline(), tapButton('Continue to sign'), drawSignature],
  'signature-done': [tapButton(/^Approve \$/), waitForText('Thank you')],
  'signature-copy': [tapButton('Done'), tapRow('Signed'), waitForText('Approved copy')],
  'summary-invoice': [tapButton('Back'), tapButton('Mark invoiced'), waitForText('Issue invoice')],
  'summary-reopen': [
    closeModal(),
    selectAction('Move back to draft'),
    waitForText('Move back to draft?'),
  ],
};

const CLAIM_SCENES = {
  'claim-supplement': [startApp(), tapRow('Hannah'), waitForText('Waiting for approval')],
  'claim-approver': [tapButton('Mark supplement 1 approved'), waitForText('Who approved it?')],
  'claim-amount': [closeModal(), tapButton('Mark invoiced'), waitForText('Which amount')],
  'claim-details': [closeModal(), tapRow('Claim details'), waitForText('Date of loss')],
  'claim-compare': [
    tapButton('Back'),
    tapRow('Compare with another'),
    waitForText('This estimate'),
  ],
  'claim-links': [
    tapButton('Back'),
    selectAction('Approval links'),
    tapButton('Send a new link'),
    waitForText('Share again'),
  ],
  'claim-revoke-link': [tapButton('Revoke'), waitForText('Revoke this link?')],
  'claim-invoiced': [
    returnToEstimates(),
    tapRadio('Team'),
    openFromList('Marcus Bell'),
    waitForText('Open invoice'),
  ],
  'claim-history': [selectAction('History'), waitForText('Created')],
  'claim-reopen': [
    tapButton('Back'),
    selectAction('Move back to draft'),
    waitForText('Void the invoice'),
  ],
  'claim-repriced': [
    closeModal(),
    goOffline(),
    tapButton(/^Discount or add-on/),
    fillField('Percent', '10'),
    closeModal(tapButton('Save')),
    waitForText('less than invoiced'),
  ],
  'claim-reissue': [tapButton('Void and reissue'), waitForText('Reissue at the new price?')],
};

export const SUMMARY_TOURS = [
  { email, scenes: RETAIL_SCENES },
  { email, scenes: CLAIM_SCENES },
];
