export const replacementRoutes = {};
