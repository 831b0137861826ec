import { registerOrgSettingsRoutes } from './orgSettingsRoutes.js';
import { registerPriceCellRoutes } from './priceCellRoutes.js';
import { registerPriceFileRoutes } from './priceFileRoutes.js';
import { registerPriceListRoutes } from './priceListRoutes.js';

export async function registerPriceRoutes(app) {
  app.register(registerPriceListRoutes);
  app.register(registerPriceFileRoutes);
  app.register(registerPriceCellRoutes);
  app.register(registerOrgSettingsRoutes);
}
