export type CallRoutes = object;
