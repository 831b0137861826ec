import { orgSettingsRoutes } from './orgSettingsRoutes.js';
import { priceCellRoutes } from './priceCellRoutes.js';
import { priceFileRoutes } from './priceFileRoutes.js';
import { priceListRoutes } from './priceListRoutes.js';

export async function priceRoutes(app) {
  app.register(priceListRoutes);
  app.register(priceFileRoutes);
  app.register(priceCellRoutes);
  app.register(orgSettingsRoutes);
}
