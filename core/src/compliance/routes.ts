export const complianceRoutes = {};
