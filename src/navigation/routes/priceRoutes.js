import { ComparePricesScreen } from '../../screens/FairPay/ComparePricesScreen.js';

export const priceRoutes = [{ name: 'ComparePrices', component: ComparePricesScreen }];
