export type CallRoutes = { NewCall: undefined };
