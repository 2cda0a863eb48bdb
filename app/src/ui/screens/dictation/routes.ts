export type DictationRoutes = Record<never, never>;
