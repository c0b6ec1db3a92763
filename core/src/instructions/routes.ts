export const instructionRoutes = {};
