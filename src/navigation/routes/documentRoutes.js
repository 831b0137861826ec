export const documentRoutes = [];
