export type ContactRoutes = object;
