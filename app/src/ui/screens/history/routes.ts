export type HistoryRoutes = Record<never, never>;
