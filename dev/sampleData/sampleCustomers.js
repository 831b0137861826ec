import { STARTER_PRICES } from '@dentwright/domain/priceLists/starterPrices.js';

export const SAMPLE_BUSINESS_DETAILS = {
  address: '4180 Foundry Road, Suite B\nArvada, CO 80002',
  phone: '(303) 555-0142',
  email: 'office@summitdent.test',
  registrationNumber: 'CO-204817',
  terms: 'Prices hold for 30 days. Hidden damage is quoted as a supplement before we repair it.',
};

/** `listType` selects one of the starter price lists. */
export const SAMPLE_CUSTOMERS = [
  {
    name: 'Lakeside Motors',
    contactName: 'Ray Delgado',
    phone: '(303) 555-0118',
    email: 'payables@lakesidemotors.test',
    billingAddress: '900 Lakeside Drive\nWheat Ridge, CO 80033',
    termsDays: 15,
    taxExempt: true,
    needsPo: true,
    listType: STARTER_PRICES.flat.listType,
  },
  {
    name: 'Front Range Auto Auction',
    contactName: 'Joyce Tran',
    phone: '(720) 555-0163',
    email: 'recon@frontrangeauction.test',
    billingAddress: '15500 Auction Way\nBrighton, CO 80601',
    termsDays: 30,
    taxExempt: true,
  },
  {
    name: 'Marcus Bell',
    phone: '(720) 555-0177',
    email: 'marcus.bell@mail.test',
    billingAddress: '62 Aspen Court\nGolden, CO 80401',
  },
];
