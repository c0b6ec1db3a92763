export const payRoutes = {};
