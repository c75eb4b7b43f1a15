export const practiceRoutes = {};
