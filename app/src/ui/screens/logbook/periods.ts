import { addDays, mondayOf } from '@yawstring/format';

/** Both dates are included. An absent one leaves that end open. */
export interface Period {
  label: string;
  from?: string;
  to?: string;
}

export type PeriodName = 'all' | 'weeks4' | 'weeks12' | 'thisYear' | 'lastYear';

export function periodsUntil(today: string): Record<PeriodName, Period> {
  const weeks = (count: number) => ({
    label: `${count} weeks`,
    from: addDays(mondayOf(today), -7 * (count - 1)),
  });
  const year = (number: number) => ({
    label: String(number),
    from: `${number}-01-01`,
    to: `${number}-12-31`,
  });
  const thisYear = Number(today.slice(0, 4));
  return {
    weeks4: weeks(4),
    weeks12: weeks(12),
    thisYear: year(thisYear),
    lastYear: year(thisYear - 1),
    all: { label: 'All' },
  };
}

export const periodOptions = (today: string) =>
  Object.entries(periodsUntil(today)).map(([name, { label }]) => ({
    value: name as PeriodName,
    label,
  }));
