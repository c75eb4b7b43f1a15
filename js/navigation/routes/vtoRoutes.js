export const vtoRoutes = {};
