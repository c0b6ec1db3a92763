// Reads a coordinate pair in the forms that map apps copy.
import { z } from "zod";
import type { Coordinates } from "../location/geofence";
import { stripFormatCharacters } from "../values/fields";

const decimal = String.raw`(-?\d+(?:\.\d+)?)`;
const decimalPair = String.raw`${decimal},[+ ]?${decimal}`;

/** In order of preference: a link's marker comes before the centre of its viewport. */
const linkPatterns = [
  String.raw`.*!3d${decimal}!4d${decimal}`,
  String.raw`[?&]mlat=${decimal}&mlon=${decimal}`,
  String.raw`[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${decimalPair}`,
  String.raw`(?:/place/|/search/|[?&]ll=|^geo:(?!0,0\?))${decimalPair}`,
  // The viewport of a route is centred between its ends.
  String.raw`^(?!.*/dir/).*/@${decimalPair}`,
  String.raw`#map=[\d.]+/${decimal}/${decimal}`,
  String.raw`[?&]cp=${decimal}~${decimal}`
].map((source) => new RegExp(source));

const anglePattern = /^([+-]?)(\d+(?:\.\d+)?)°?(?: ?\b(\d+(?:\.\d+)?)'?(?: ?\b(\d+(?:\.\d+)?)"?)?)?$/;

/** "O" is oeste. */
const hemispherePatterns = [
  /^(?<lat>[^A-Z]+)(?<latSide>[NS])[,; ]*(?<lng>[^A-Z]+)(?<lngSide>[EWO])$/,
  /^(?<latSide>[NS])(?<lat>[^A-Z,;]+)[,; ]*(?<lngSide>[EWO])(?<lng>[^A-Z]+)$/,
  /^(?<lng>[^A-Z]+)(?<lngSide>[EWO])[,; ]*(?<lat>[^A-Z]+)(?<latSide>[NS])$/
];

function parseLink(link: string): Coordinates | null {
  const decodedLink = link.replace(/%([2-7][0-9a-f])/gi, (escape) => decodeURIComponent(escape));
  const match = linkPatterns.map((pattern) => pattern.exec(decodedLink)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

/** Reads degrees with optional minutes and seconds, of which only the last may have a fraction. NaN if invalid. */
function parseAngle(text: string, hemisphere?: string): number {
  const [, sign, ...fields] = anglePattern.exec(text.trim()) ?? [];
  const parts = fields.filter(Boolean);
  const [degrees = NaN, minutes = 0, seconds = 0] = parts.map(Number);
  const hasEarlyFraction = parts.slice(0, -1).some((part) => part.includes("."));
  if (hasEarlyFraction || minutes >= 60 || seconds >= 60 || (sign && hemisphere)) return NaN;
  const isNegative = sign === "-" || /[SWO]/.test(hemisphere ?? "");
  return (isNegative ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function normalizePair(text: string): string {
  const pair = text
    .toUpperCase()
    .replace(/\b(LAT|LON|LNG)[A-Z]*[.:=]*|[()[\]]/g, " ")
    .replace(/[−–]/g, "-")
    .replace(/[º˚]/g, "°")
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/\s+/g, " ")
    .trim();
  // One comma between digits separates the pair; two are decimal commas.
  const hasDecimalCommas = !pair.includes(".") && pair.match(/\d,\d+/g)?.length === 2;
  return hasDecimalCommas ? pair.replace(/(\d),(\d+)/g, "$1.$2") : pair;
}

function parsePair(text: string): Coordinates | null {
  const pair = normalizePair(text);
  const groups = hemispherePatterns.map((pattern) => pattern.exec(pair)?.groups).find(Boolean);
  const parts = groups ? [groups.lat, groups.lng] : pair.split(/[,;]/.test(pair) ? /[,;]/ : " ");
  const lat = parseAngle(parts[0] ?? "", groups?.latSide);
  const lng = parseAngle(parts[1] ?? "", groups?.lngSide);
  // Two bare integers are more likely one number with a decimal comma than a coordinate pair.
  const isValid = parts.length === 2 && !Number.isNaN(lat + lng) && !/^-?\d+,\d+$/.test(pair);
  return isValid ? { lat, lng } : null;
}

/** A decimal pair, degrees with hemispheres, degrees with minutes and seconds, or a map link. */
export const coordinateTextSchema = z
  .string()
  .max(2000, { abort: true })
  .overwrite(stripFormatCharacters)
  .min(1)
  .transform((text, context): Coordinates => {
    const link = /(?:https?:\/\/|geo:)\S+/i.exec(text)?.[0];
    const coordinates = link ? parseLink(link) : parsePair(text);
    if (!coordinates) context.addIssue(link ? "link_without_coordinates" : "invalid_coordinates");
    else if (Math.abs(coordinates.lat) > 90 || Math.abs(coordinates.lng) > 180)
      context.addIssue("coordinates_out_of_range");
    return coordinates ?? z.NEVER;
  });
