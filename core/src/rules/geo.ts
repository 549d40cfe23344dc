import gcoord from 'gcoord';
import { place, type Place, type Position } from '../fields';

const EARTH_RADIUS_M = 6_371_008.8;
const radians = (degrees: number) => (degrees * Math.PI) / 180;

export function distanceM(a: Place, b: Place): number {
  const chord =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** The place a short way north and east of another. */
export function moved(from: Place, northM: number, eastM = 0): Place {
  const metresPerDegree = radians(EARTH_RADIUS_M);
  return {
    lat: from.lat + northM / metresPerDegree,
    lng: from.lng + eastM / (metresPerDegree * Math.cos(radians(from.lat))),
  };
}

export const isInsideFence = (fence: Place & { radiusM: number }, at: Position): boolean =>
  distanceM(fence, at) <= fence.radiusM + at.accuracyM;

export const nearest = <P extends Place>(places: P[], to: Place): P | undefined =>
  [...places].sort((a, b) => distanceM(a, to) - distanceM(b, to))[0];

export const datums = ['WGS84', 'GCJ02'] as const;
export type Datum = (typeof datums)[number];

const DEGREES = String.raw`([-+]?\d+(?:[.,]\d+)?)\s*°?\s*([NSEW])?`;
const PAIR = new RegExp(String.raw`^\(?${DEGREES}(?:\s*[,;]\s*|\s+)${DEGREES}\)?$`);

/**
 * Reads pasted decimal degrees as WGS-84. Latitude comes first, unless the letters say otherwise
 * or the first number can only be a longitude, which is how Chinese maps copy a place.
 */
export function parseCoordinates(pasted: string, datum: Datum): Place | null {
  const match = PAIR.exec(pasted.normalize('NFKC').replace(/−/g, '-').trim().toUpperCase());
  if (!match) return null;
  const degrees = (digits = '', side = '') =>
    Number(digits.replace(',', '.')) * (/[SW]/.test(side) ? -1 : 1);
  const [first, second] = [degrees(match[1], match[2]), degrees(match[3], match[4])];
  const swapped = /[EW]/.test(match[2] ?? '') || Math.abs(first) > (datum === 'GCJ02' ? 70 : 90);
  const typed = swapped ? { lat: second, lng: first } : { lat: first, lng: second };
  if (!place.safeParse(typed).success) return null;
  const [lng, lat] = gcoord.transform([typed.lng, typed.lat], gcoord[datum], gcoord.WGS84);
  return { lat, lng };
}
