import { showBarcode } from '../../../test/e2e/support/routeDaySteps.js';
import { WORKING_SHOP } from '../../sampleData/sampleAccounts.js';
import { goOffline, startApp } from '../systemSteps.js';
import {
  closeModal,
  fillField,
  holdButton,
  openFromList,
  selectAction,
  tapButton,
  tapRadio,
  tapRow,
  waitForLabel,
  waitForText,
} from '../uiSteps.js';

const { email } = WORKING_SHOP.owner;

const FORM_SCENES = {
  'estimates-list': [startApp(), waitForText('Dana Whitfield'), waitForText('Up to date')],
  'estimates-team': [tapRadio('Team'), waitForText('Tess Okafor')],
  'estimates-filter': [tapButton('Status: All'), waitForText('Declined')],
  'estimates-row-menu': [closeModal(), holdButton(/^Dana/), waitForText('Open summary')],
  'estimates-menu': [closeModal(), tapButton('Menu'), waitForText('Price matrix')],
  'estimates-no-match': [
    closeModal(),
    fillField('Search estimates', 'zzz'),
    waitForText('No matching'),
  ],
  'form-new': [tapButton('New estimate'), waitForText('Continue to diagram')],
  'form-errors': [tapButton('Continue to diagram'), waitForLabel('Saved customers')],
  'form-vin-warning': [fillField('VIN', '1HGCV1F30MA000001'), waitForText('Check this VIN')],
  'form-scanner': [tapButton('Scan VIN'), waitForText('Aim at the barcode')],
  'form-discard': [tapButton('Back'), tapButton('Back'), waitForText('Discard your changes?')],
  'form-price-list': [
    closeModal(tapButton('Keep editing')),
    tapRadio('Retail'),
    tapButton(/^Price list:/),
    waitForText('Retail by the inch'),
  ],
  'guide-circles': [
    closeModal(tapRadio(/^Retail by the inch/)),
    fillField('Customer name', 'Ana Ruiz'),
    goOffline(),
    tapButton('Continue to diagram'),
    waitForText('1 of 3'),
  ],
  'guide-tap': [tapButton('Next'), waitForText('2 of 3')],
  'guide-hold': [tapButton('Next'), waitForText('3 of 3')],
  'diagram-empty': [closeModal(tapButton('Got it'))],
  'summary-empty': [tapButton('Review'), waitForText('No damage marked yet')],
  'panel-by-inch': [tapButton('Back'), tapButton(/^Hood,/), holdButton(/^Hood,/)],
};

const DIAGRAM_SCENES = {
  'diagram-retail': [
    startApp(),
    tapRow('Dana Whitfield'),
    closeModal(tapButton('Skip')),
    tapRadio('Quarter'),
  ],
  'diagram-help': [tapButton('Help'), waitForText('Colors and gestures')],
  'diagram-panel-list': [closeModal(), tapButton('Show panel list'), waitForText('Front bumper')],
  'panel-detail': [tapButton('Show diagram'), holdButton(/^Hood,/)],
  'panel-extras': [tapButton('Markups, R&I items and more'), waitForText('Override the price')],
  'panel-override': [tapRow('Override the price'), waitForText('Price the hood')],
  'photo-viewer': [closeModal(), tapButton(/^Photo 1,/), waitForLabel('Photo: Hood')],
  'panel-photos': [tapButton('Back'), waitForText('2 of 10')],
  'photo-camera': [tapButton('Open camera'), waitForLabel('Take photo')],
  'diagram-route': [
    tapButton('Back'),
    waitForText('2 of 10'),
    openFromList('Lakeside'),
    selectAction('Edit damage'),
    waitForText('Next car'),
  ],
  'next-car-scanner': [tapButton('Next car'), waitForText('Aim at the barcode')],
  'next-car-form': [
    (phone) => showBarcode(phone, 'code128', '1HGCV1F30MA000001'),
    waitForText('Stock number'),
  ],
  'diagram-hail': [openFromList('Luis Ortega'), waitForText('Tap a panel')],
  'diagram-hail-keypad': [tapButton(/^Roof,/), waitForLabel('Hail keypad')],
  'form-edit': [tapButton('Edit customer and vehicle'), waitForText('Save changes')],
  'form-reprice': [tapRadio('Retail'), tapButton('Save changes'), waitForText('Reprice this')],
};

export const ESTIMATE_TOURS = [
  { email, scenes: FORM_SCENES },
  { email, scenes: DIAGRAM_SCENES },
];
