export const deficiencyRoutes = {};
