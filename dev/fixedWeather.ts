import { wallClock } from '@yawstring/format';

/** A weather station that always reports the same fair day, as just observed. */
export const fixedWeather = async (): Promise<string> =>
  `METAR ZZZZ ${wallClock(Date.now(), 'UTC').format('DDHHmm')}Z 26012KT 9999 SCT035 17/08 Q1018`;
