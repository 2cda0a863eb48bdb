export type FileRoutes = { Import: undefined; DeleteAccount: undefined };
