export const diagramRoutes = [];
