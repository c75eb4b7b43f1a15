export const patientRoutes = {};
