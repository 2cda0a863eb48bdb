export type Axis = 'lat' | 'lon';

// O is German for east, but French and Spanish for west, so it is not read at all.
const HEMISPHERES: Record<Axis, [positive: string, negative: string]> = {
  lat: ['N', 'S'],
  lon: ['E', 'W'],
};
const COORDINATE = /^([NSEW+-])?\s*(\d[\d.\s°º'"′″’”:]*?)\s*([NSEW])?$/;

/** As airfield directories print them: 511230N is 51° 12′ 30″. */
function packedParts(digits: string, axis: Axis): string[] | undefined {
  const degrees = axis === 'lat' ? 2 : 3;
  return new RegExp(`^(\\d{${degrees}})(\\d\\d(?:\\.\\d+)?)(\\d\\d(?:\\.\\d+)?)?$`)
    .exec(digits)
    ?.slice(1)
    .filter(Boolean);
}

/** Degrees from "51.21", "51,21 N", "N51 12.5", "51°12′30″N" or "511230N"; null for anything else. */
export function readCoordinate(text: string, axis: Axis): number | null {
  const [, before, body, after] =
    COORDINATE.exec(
      text
        .trim()
        .toUpperCase()
        .replace('−', '-')
        .replace(/(\d),(\d)/, '$1.$2'),
    ) ?? [];
  const sign = before ?? after ?? '+';
  const [positive, negative] = HEMISPHERES[axis];
  if (!body || (before && after) || !['+', '-', positive, negative].includes(sign)) return null;

  const [degrees = NaN, minutes = 0, seconds = 0, ...extra] = (
    packedParts(body, axis) ??
    body.match(/[\d.]+/g) ??
    []
  ).map(Number);
  const fractionComesLast =
    (minutes + seconds === 0 || Number.isInteger(degrees)) &&
    (seconds === 0 || Number.isInteger(minutes));
  const value = degrees + minutes / 60 + seconds / 3600;
  if (
    extra.length > 0 ||
    !fractionComesLast ||
    minutes >= 60 ||
    seconds >= 60 ||
    Number.isNaN(value)
  )
    return null;
  return Number((sign === '-' || sign === negative ? -value : value).toFixed(6));
}

/** The two halves of a pasted position, such as a map's "51.2083, -1.5033". */
export function splitPosition(text: string): [lat: string, lon: string] | undefined {
  const halves =
    /^\s*(\d.*?[NS])[\s,;/]*(\d.*[EW])\s*$/i.exec(text) ??
    /^\s*([NS].+?)[\s,;/]+([EW].+)$/i.exec(text) ??
    /^\s*([-−]?\d+[.,]\d+)\s*[,; ]\s*([-−]?\d+[.,]\d+)\s*$/.exec(text);
  return halves?.[1] && halves[2] ? [halves[1], halves[2]] : undefined;
}
