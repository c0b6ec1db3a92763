export const hoursRoutes = {};
