import { EstimateFormScreen } from '../../screens/EstimateForm/EstimateFormScreen.js';
import { EstimatesScreen } from '../../screens/Estimates/EstimatesScreen.js';
import { NextCarScreen } from '../../screens/NextCar/NextCarScreen.js';
import { ScanVinScreen } from '../../screens/ScanVin/ScanVinScreen.js';

export const estimateRoutes = [
  { name: 'Estimates', component: EstimatesScreen },
  { name: 'EstimateForm', component: EstimateFormScreen },
  { name: 'ScanVin', component: ScanVinScreen },
  { name: 'NextCar', component: NextCarScreen },
];
