import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Tags from 'lucide-react-native/icons/tags';
import { ComparePricesScreen } from '../../screens/FairPay/ComparePricesScreen.js';
import { ImportPricesScreen } from '../../screens/Prices/import/ImportPricesScreen.js';
import { PriceListScreen } from '../../screens/Prices/lists/PriceListScreen.js';
import { PriceListsScreen } from '../../screens/Prices/lists/PriceListsScreen.js';
import { PriceMatrixScreen } from '../../screens/Prices/matrix/PriceMatrixScreen.js';
import { RiCatalogScreen } from '../../screens/Prices/riCatalog/RiCatalogScreen.js';

export const priceRoutes = [
  {
    name: 'PriceMatrix',
    component: PriceMatrixScreen,
    ownerOnly: true,
    menu: { label: 'Price matrix', icon: Grid3x3, order: 50 },
  },
  {
    name: 'PriceLists',
    component: PriceListsScreen,
    ownerOnly: true,
    menu: { label: 'Price lists', icon: Tags, order: 55 },
  },
  { name: 'PriceList', component: PriceListScreen, ownerOnly: true },
  { name: 'ImportPrices', component: ImportPricesScreen, ownerOnly: true },
  { name: 'RiCatalog', component: RiCatalogScreen, ownerOnly: true },
  { name: 'ComparePrices', component: ComparePricesScreen },
];
