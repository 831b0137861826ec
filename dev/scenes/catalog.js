import { ACCOUNT_TOURS } from './tours/accountTours.js';
import { BILLING_TOURS } from './tours/billingTours.js';
import { EDGE_CASE_TOURS } from './tours/edgeCaseTours.js';
import { ESTIMATE_TOURS } from './tours/estimateTours.js';
import { FAILURE_TOURS } from './tours/failureTours.js';
import { PRICE_TOURS } from './tours/priceTours.js';
import { SUMMARY_TOURS } from './tours/summaryTours.js';

/**
 * A tour is `{email?, contextOptions?, scenes}`: one phone, signed in as `email`. `scenes` maps each
 * scene's name to the steps that lead to it from the scene before.
 */
export const TOURS = [
  ...ESTIMATE_TOURS,
  ...SUMMARY_TOURS,
  ...BILLING_TOURS,
  ...PRICE_TOURS,
  ...EDGE_CASE_TOURS,
  ...ACCOUNT_TOURS,
  ...FAILURE_TOURS,
];
