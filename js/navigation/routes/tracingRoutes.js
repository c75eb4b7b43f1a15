export const tracingRoutes = {};
