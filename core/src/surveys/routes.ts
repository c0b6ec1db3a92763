export const surveyRoutes = {};
