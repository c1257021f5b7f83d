export type AuthRoutes = object;
