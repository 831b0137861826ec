import { ALL_TIME } from '@dentwright/domain/dates/periods.js';

const { sessions, ids } = JSON.parse(process.env.TEST_SERVER).sample;

const draft = { estimateId: ids.draft };
const claim = { estimateId: ids.claim };
const dealer = { customerId: ids.dealer, customerName: 'Lakeside Motors' };
const invoice = { invoiceId: ids.dealerInvoice };
const email = 'noor@shop.test';
const getPriceListParams = (listType, section) => ({
  priceListId: ids.priceListsByType[listType],
  section,
});

/** A case is `[route name, text that it must show, params?, labels of buttons to press first?]`. */
const SIGNED_OUT_CASES = [
  ['SignIn', 'New to Dentwright?'],
  ['CreateAccount', 'Business name', { email }],
  ['ResetPassword', 'Send code', { email }],
  ['ConfirmReset', 'Check your e-mail', { email, wasCodeSent: true }],
  ['JoinTeam', 'Code', { email }],
];

const LINK_CASES = [
  ['ConfirmReset', 'Sign out to use this link'],
  ['JoinTeam', 'Sign out to use this link'],
];

const OWNER_CASES = [
  ['Estimates', 'Dana Whitfield'],
  ['Estimates', 'Price matrix', undefined, ['Menu']],
  ['EstimateForm', 'Odometer', undefined, ['Stock, RO, PO or odometer']],
  ['EstimateForm', 'Body style', draft],
  ['ScanVin', 'Aim at the barcode', { returnRouteName: 'EstimateForm' }],
  ['NextCar', 'Make', { lotFields: { ...dealer, workType: 'route' } }, ['Type it instead']],
  ['Diagram', '3 panels', draft],
  ['Diagram', 'Not PDR-repairable', { ...claim, panelKey: 'roof' }],
  ['Camera', '2 of 10 photos', { ...draft, panelKey: 'hood' }],
  ['PhotoViewer', 'of 2', { ...draft, panelKey: 'hood', photoId: ids.draftPhoto }],
  ['Summary', '$200.00', draft],
  ['Summary', 'Mark supplement 1 approved', claim],
  ['CustomerLinks', 'Send to', claim],
  ['Claim', 'Deductible', claim],
  ['History', 'Olivia Marsh', claim],
  ['ApprovedCopy', 'Roof', { ...claim, approvalId: ids.claimApproval }],
  ['ComparePrices', 'This estimate', claim],
  ['Invoices', 'Lakeside Motors'],
  ['InvoiceCustomer', 'Lakeside Motors'],
  ['NewInvoice', '04181', dealer],
  ['Invoice', 'PO-5570', invoice],
  ['Payment', 'Pays in full', { ...dealer, ...invoice }],
  ['Statement', 'Balance due', dealer],
  ['Customers', 'Front Range Auto Auction'],
  ['Customer', 'Stock 0419', dealer],
  ['CustomerForm', 'Billing address', dealer],
  ['Pay', 'Tess Okafor'],
  ['PayStatement', '2023 Ford F-150', { payeeId: sessions.technician.user.id, period: ALL_TIME }],
  ['PaySplit', 'The business keeps', draft],
  ['InvoicePay', 'Tess Okafor', invoice],
  ['Overview', 'Front Range Auto Auction'],
  ['Export', 'QuickBooks'],
  ['PriceMatrix', '36–50'],
  ['PriceLists', 'Hail'],
  ['PriceList', '151–200', getPriceListParams('hailByPanel')],
  ['PriceList', 'Aluminum', getPriceListParams('hailByPanel', 'markups')],
  ['PriceList', 'Oversize', getPriceListParams('hailByPanel', 'charges')],
  ['PriceList', '24 in', getPriceListParams('byInch')],
  ['PriceList', 'per panel', getPriceListParams('flat')],
  ['ImportPrices', 'Choose a file'],
  ['RiCatalog', 'Headliner'],
  ['Settings', 'owner@summitdent.test'],
  ['Profile', 'Name'],
  ['ChangePassword', 'Current password'],
  ['BusinessDetails', 'Mountain'],
  ['Team', 'Theo Lindqvist'],
  ['SyncStatus', 'Sync now'],
  ...LINK_CASES,
  // Last, because the signing step refuses to be removed from the stack.
  ['Signature', 'Sign with your finger', draft, ['Continue to sign']],
];

/** The screens that show a technician something other than what an owner sees. */
const TECHNICIAN_CASES = [
  ['Estimates', 'Lakeside Motors'],
  ['Invoice', 'PO-5570', invoice],
  ['Pay', '60%'],
  ['Settings', 'tess@summitdent.test'],
];

export const SESSION_CASES = [
  { title: 'signed out', status: 'signedOut', routeCases: SIGNED_OUT_CASES },
  {
    title: 'lapsed',
    status: 'inactive',
    account: sessions.lapsedOwner,
    routeCases: [['SubscriptionNotice', 'Manage billing'], ...LINK_CASES],
  },
  { title: 'owner', status: 'signedIn', account: sessions.owner, routeCases: OWNER_CASES },
  {
    title: 'technician',
    status: 'signedIn',
    account: sessions.technician,
    routeCases: TECHNICIAN_CASES,
  },
];
