export const priceRoutes = [];
