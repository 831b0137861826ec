import { accountRoutes, inactiveRoutes, signedOutRoutes } from './routes/accountRoutes.js';
import { customerRoutes } from './routes/customerRoutes.js';
import { diagramRoutes } from './routes/diagramRoutes.js';
import { documentRoutes } from './routes/documentRoutes.js';
import { estimateRoutes } from './routes/estimateRoutes.js';
import { invoiceRoutes } from './routes/invoiceRoutes.js';
import { photoRoutes } from './routes/photoRoutes.js';
import { priceRoutes } from './routes/priceRoutes.js';
import { reportRoutes } from './routes/reportRoutes.js';
import { syncRoutes } from './routes/syncRoutes.js';

/**
 * A route is `{name, component, options?, getId?, ownerOnly?, menu?: {label, icon, order}}`.
 * The first route of a stack is its initial screen.
 */
const ROUTES_BY_STATUS = {
  signedOut: signedOutRoutes,
  inactive: inactiveRoutes,
  signedIn: [
    ...estimateRoutes,
    ...diagramRoutes,
    ...photoRoutes,
    ...documentRoutes,
    ...invoiceRoutes,
    ...customerRoutes,
    ...reportRoutes,
    ...priceRoutes,
    ...accountRoutes,
    ...syncRoutes,
  ],
};

export function listRoutes({ status, isOwner }) {
  return (ROUTES_BY_STATUS[status] ?? []).filter((route) => isOwner || !route.ownerOnly);
}

export function listMenuEntries(routes) {
  return routes
    .filter((route) => route.menu)
    .map((route) => ({ ...route.menu, routeName: route.name }))
    .sort((first, second) => first.order - second.order);
}
