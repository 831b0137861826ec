export const estimateRoutes = [];
