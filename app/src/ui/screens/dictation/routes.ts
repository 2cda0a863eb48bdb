export type DictationRoutes = { Recordings: undefined };
