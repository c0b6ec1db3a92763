export const ticketRoutes = {};
