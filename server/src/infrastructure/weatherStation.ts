import axios from 'axios';

const TIMEOUT_MS = 5_000;
const LONGEST_ANSWER_BYTES = 4_096;

/** The operator's own station, which answers a GET with a METAR as text. */
export const weatherStation = (url: string) => async (): Promise<string> =>
  (
    await axios.get<string>(url, {
      responseType: 'text',
      signal: AbortSignal.timeout(TIMEOUT_MS),
      maxContentLength: LONGEST_ANSWER_BYTES,
      maxRedirects: 0,
    })
  ).data;
