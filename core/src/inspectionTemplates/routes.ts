export const inspectionTemplateRoutes = {};
