export const scheduledWorkRoutes = {};
