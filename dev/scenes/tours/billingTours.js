import { WORKING_SHOP } from '../../sampleData/sampleAccounts.js';
import { goOffline, startApp } from '../systemSteps.js';
import {
  closeModal,
  openFromList,
  openFromMenu,
  selectAction,
  tapButton,
  tapRadio,
  tapRow,
  waitForLabel,
  waitForText,
} from '../uiSteps.js';

const INVOICE_SCENES = {
  'invoice-list': [
    startApp(),
    waitForText('Up to date'),
    openFromMenu('Invoices'),
    waitForText('Balance due'),
  ],
  'invoice-customer': [tapButton('New invoice'), waitForText('Choose the customer')],
  'invoice-new': [tapRow('Front Range'), tapButton('Select all'), waitForText('Select none')],
  'invoice-confirm': [tapButton('Create invoice'), waitForText('Issue invoice')],
  'invoice-open': [
    closeModal(),
    tapButton('Back'),
    tapRadio('Overdue'),
    tapRow('Front Range'),
    waitForLabel('Invoice totals'),
  ],
  'invoice-entry-menu': [tapRow(/transfer/i), waitForText('Share receipt')],
  'invoice-reversal': [tapButton('Reverse payment'), waitForText('Reverse payment?')],
  'invoice-menu': [closeModal(), tapButton('More actions'), waitForText('Pay shares')],
  'invoice-write-off': [tapButton(/^Write off balance/), waitForText('no longer owes')],
  'invoice-reissue': [closeModal(), selectAction(/^Void and reissue/), waitForText('Days to pay')],
  'invoice-void': [closeModal(), selectAction('Void invoice'), waitForText('be undone')],
  'invoice-payment': [closeModal(), tapButton('Record payment'), waitForText('Paid by')],
  'customer-list': [openFromMenu('Customers'), waitForText('New customer')],
  'customer-detail': [tapRow('Lakeside Motors'), waitForText('Bill to')],
  'customer-statement': [tapButton('Statement'), waitForText('Share statement')],
  'customer-form': [tapButton('Back'), tapButton('Edit customer'), waitForText('Save customer')],
  'invoice-voided': [
    tapButton('Back'),
    tapRow('Paid'),
    goOffline(),
    selectAction('Void invoice'),
    waitForText('be undone'),
    closeModal(tapButton('Void invoice')),
    waitForText('Voided on'),
  ],
};

const REPORT_SCENES = {
  'pay-team': [startApp(), waitForText('Up to date'), openFromMenu('Pay'), waitForText('All jobs')],
  'pay-period': [tapButton(/^Period:/), waitForText('This week')],
  'pay-dates': [tapRadio('Choose dates'), waitForText('Use these dates')],
  'pay-statement': [closeModal(), tapRow('Tess Okafor'), waitForText('Share statement')],
  'pay-percent': [tapRow('Pay percent'), waitForText('Percent of each job')],
  'pay-entry': [closeModal(), tapRow('Telluride'), waitForText('Share when invoiced')],
  'pay-shares': [closeModal(tapButton('See or correct shares')), waitForText('Invoice before tax')],
  'pay-correction': [tapRow('Tess Okafor'), waitForText('New share')],
  'pay-split': [openFromList('Hannah'), selectAction('Pay split'), waitForText('Save split')],
  'overview-charts': [openFromMenu('Overview'), waitForText('By work type')],
  'overview-figures': [tapButton('Show the figures'), waitForLabel('Close')],
  'export-form': [closeModal(), tapButton('Export for accounting'), waitForText('Create files')],
  'export-files': [tapButton('Create files'), waitForText('Share file')],
  'export-xero': [closeModal(), tapRadio('Xero'), waitForText('Account code')],
};

const TECHNICIAN_SCENES = {
  'technician-summary': [startApp(), tapRow('Wendell Cho'), waitForText('Only the account owner')],
  'technician-diagram': [selectAction('View diagram'), waitForLabel(/^Hood,/)],
  'technician-pay': [openFromMenu('Pay'), waitForText('Share statement')],
};

export const BILLING_TOURS = [
  { email: WORKING_SHOP.owner.email, scenes: INVOICE_SCENES },
  { email: WORKING_SHOP.owner.email, scenes: REPORT_SCENES },
  { email: WORKING_SHOP.technicians[0].email, scenes: TECHNICIAN_SCENES },
];
