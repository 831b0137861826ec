import { chooseCsvFile } from '../../../test/e2e/support/priceSteps.js';
import { WORKING_SHOP } from '../../sampleData/sampleAccounts.js';
import { startApp } from '../systemSteps.js';
import { closeModal, openFromMenu, tapButton, tapRadio, tapRow, waitForText } from '../uiSteps.js';

const HAIL_MATRIX_CSV = [
  'Panel,From,To,Dime,Nickel,Quarter,Half-dollar',
  'Hood,1,5,100,125,150,175',
  'Hood,6,15,150,110,225,',
  'Roof,1,5,125,150,200,250',
].join('\n');

const PRICE_SCENES = {
  'prices-matrix': [
    startApp(),
    waitForText('Up to date'),
    openFromMenu('Price matrix'),
    waitForText('Dollars per panel'),
  ],
  'prices-raise': [tapButton('Raise all prices'), waitForText('Raise by')],
  'prices-lists': [openFromMenu('Price lists'), waitForText('Your lists')],
  'prices-new-list': [tapButton('New price list'), waitForText('Create list')],
  'prices-hail': [closeModal(), tapButton(/^Standard hail/), waitForText('Add bracket')],
  'prices-bracket': [tapButton('Add bracket'), waitForText('no upper limit')],
  'prices-list-menu': [closeModal(), tapButton('List actions'), waitForText('Export as CSV')],
  'prices-rename': [tapButton('Rename'), waitForText('Rename this list')],
  'prices-markups': [closeModal(), tapRadio('Markups'), waitForText('Add markup')],
  'prices-markup': [tapRow('Aluminum'), waitForText('Edit markup')],
  'prices-charges': [closeModal(), tapRadio('Charges'), waitForText('Add charge')],
  'prices-charge': [tapRow('Corrosion'), waitForText('Edit charge')],
  'prices-by-inch': [
    closeModal(),
    tapButton('Back'),
    tapButton(/^Retail by the inch/),
    waitForText('Add length'),
  ],
  'prices-flat': [tapButton('Back'), tapButton(/^Dealer per car/), waitForText('Flat price')],
  'prices-ri-catalog': [tapButton('Back'), tapButton('R&I catalog'), waitForText('Labor rate')],
  'prices-ri-item': [tapRow('Headliner'), waitForText('Edit R&I item')],
  'prices-import': [
    closeModal(),
    tapButton('Back'),
    tapButton('Import a hail matrix'),
    waitForText('Choose a file'),
  ],
  'prices-import-error': [
    (phone) => chooseCsvFile(phone, 'notes.csv', 'No prices here'),
    ({ page }) => page.getByRole('alert').waitFor(),
  ],
  'prices-import-preview': [
    (phone) => chooseCsvFile(phone, 'high-plains.csv', HAIL_MATRIX_CSV),
    waitForText('Save price list'),
  ],
};

export const PRICE_TOURS = [{ email: WORKING_SHOP.owner.email, scenes: PRICE_SCENES }];
