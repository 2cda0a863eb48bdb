export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { card: 12, control: 14, round: 999 } as const;

/** Least heights of what can be tapped, sized for gloves. */
export const target = { least: 48, grade: 56, main: 60 } as const;

export const widths = { desk: 900, readable: 720, twoColumns: 1120 } as const;
