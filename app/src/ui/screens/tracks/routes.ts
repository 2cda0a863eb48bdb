export type TrackRoutes = Record<never, never>;
