import { EMPTY_SHOP, LONG_NAMES_SHOP } from '../sceneShops.js';
import { openApprovalLink, pickPhoto, startApp, stubResponse } from '../systemSteps.js';
import {
  closeModal,
  holdButton,
  openFromMenu,
  tapButton,
  tapRadio,
  tapRow,
  waitForLabel,
  waitForText,
} from '../uiSteps.js';

const LONG_NAME_SCENES = {
  'long-conflict-notice': [startApp(), waitForText('Up to date'), waitForText('Review invoice')],
  'long-conflict-invoice': [tapButton('Review invoice'), waitForText('kept as void')],
  'long-estimates': [
    tapButton('Dismiss'),
    tapButton('Back'),
    tapRadio('Team'),
    waitForText('Schomp'),
  ],
  'long-diagram': [tapRow('Draft'), closeModal(tapButton('Skip'))],
  'long-keypad': [tapButton(/^Right cab corner,/), waitForLabel('Hail keypad')],
  'long-panel-unpriced': [holdButton(/^Left fender,/)],
  'long-upload-failed': [
    stubResponse('/photos', 415, { code: 'not_an_image', message: 'This file is not a photo' }),
    pickPhoto(tapButton('Choose from library')),
    waitForText('Failed'),
  ],
  'long-upload-retry': [tapButton(/^Photo 1,/), waitForText('did not upload')],
  'long-summary': [
    tapButton('Back'),
    waitForText('1 of 10'),
    closeModal(),
    tapButton('Review'),
    waitForText('The total is incomplete'),
  ],
  'long-unpriced-dialog': [tapButton('Mark approved'), waitForText('Some damage has no price')],
  'long-invoices': [openFromMenu('Invoices'), waitForText('Balance due')],
  'long-invoice': [tapRow(/\d due/), waitForText('Use credit')],
  'long-move-credit': [tapButton('Use credit'), waitForText('Apply credit')],
  'long-payment': [closeModal(), tapButton('Record payment'), waitForText('Share of the claim')],
  'long-customer': [openFromMenu('Customers'), tapRow('Net 30'), waitForText('Your usual prices')],
  'long-pay': [openFromMenu('Pay'), waitForText('All jobs')],
  'long-overview': [openFromMenu('Overview'), waitForText('By work type')],
  'long-team': [openFromMenu('Team'), waitForText('Members')],
  'long-public-estimate': [openApprovalLink('Schomp', 'insurer')],
};

const EMPTY_SCENES = {
  'empty-estimates': [startApp(), waitForText('No estimates yet')],
  'empty-invoices': [openFromMenu('Invoices'), waitForText('No invoices yet')],
  'empty-new-invoice': [tapButton('New invoice'), waitForText('Nothing to invoice')],
  'empty-customers': [openFromMenu('Customers'), waitForText('No saved customers yet')],
  'empty-pay': [openFromMenu('Pay'), waitForText('Eli Park'), waitForText('All jobs')],
  'empty-pay-statement': [tapRow('Eli Park'), waitForText('No pay yet')],
  'empty-overview': [openFromMenu('Overview'), waitForText('Nothing to chart yet')],
  'empty-sync': [openFromMenu('Sync'), waitForText('Nothing is waiting')],
};

export const EDGE_CASE_TOURS = [
  { email: LONG_NAMES_SHOP.owner.email, scenes: LONG_NAME_SCENES },
  { email: EMPTY_SHOP.owner.email, scenes: EMPTY_SCENES },
];
