export type FileRoutes = Record<never, never>;
