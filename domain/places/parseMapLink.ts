import type { ParseResult } from '../common';
import type { Coordinates } from './coordinates';

const LINK = /\w:\/\/|\b(?:geo|google\.navigation):|\b(?:www|maps|google|goo|waze)\.\S+\//i;
const SHORT_LINK =
  /goo\.gl\/|\bg\.co\/|share\.google\/|maps\.apple\/p\/|apple\.co\/|waze\.com\/ul\/h/i;

const DEGREES = String.raw`-?\d{1,3}(?:\.\d+)?`;
const LATITUDE = `(?<lat>${DEGREES})`;
const LONGITUDE = `(?<lng>${DEGREES})`;

/** `prefix` precedes a `lat,lng` pair. The lookahead excludes addresses such as `12, 5th Avenue`. */
function createPairPattern(prefix: string, suffix = String.raw`(?! ?\w|\.\d)`): RegExp {
  return new RegExp(`${prefix}${LATITUDE}, ?${LONGITUDE}${suffix}`, 'i');
}

// A link can hold several positions. These lists put the destination or the pin first. A leading
// `^.*` selects the last occurrence.

/** A Google route's `@` position is the middle of the map, so it is never used. */
const ROUTE_PATTERNS = [
  createPairPattern('/', String.raw`/?(?:$|[?@]|data=)`),
  new RegExp(`^.*!1d${LONGITUDE}!2d${LATITUDE}`),
];
const PLACE_PATTERNS = [
  new RegExp(`^.*!3d${LATITUDE}!4d${LONGITUDE}`),
  createPairPattern(String.raw`[?&](?:destination=|daddr=|to=ll\.)`),
  createPairPattern('[?&:](?:q|query|coordinate)=(?:loc: ?)?'),
  createPairPattern('[?&](?:ll|latlng)='),
  createPairPattern('(?:/place/|/search/|geo:)'),
  createPairPattern('(?:@|[?&]center=)'),
];

/** Unlike `decodeURIComponent`, this accepts a link that was cut in the middle of an escape. */
function decodeAsciiEscapes(link: string): string {
  return link
    .replace(/%(?:25)?([2-7][\da-f])/gi, (_, code: string) =>
      String.fromCharCode(parseInt(code, 16)),
    )
    .replaceAll('+', ' ');
}

/** Returns the link in `text`. A maps app shares it together with the place's name. */
export function findLink(text: string): string | undefined {
  return text
    .replace(/(\d), (?=-?\d)/g, '$1,')
    .split(/\s+/)
    .find((word) => LINK.test(word));
}

/** Reads the position in a Google Maps, Apple Maps, Waze or `geo:` link, without a range check. */
export function parseMapLink(link: string): ParseResult<Coordinates> {
  const decodedLink = decodeAsciiEscapes(link);
  const patterns = /\/maps\/dir\/[^?]/.test(decodedLink) ? ROUTE_PATTERNS : PLACE_PATTERNS;
  const position = patterns
    .map((pattern) => pattern.exec(decodedLink)?.groups)
    .filter((groups) => groups !== undefined)
    .map(({ lat, lng }) => ({ lat: Number(lat), lng: Number(lng) }))
    // `geo:0,0?q=…` is how a link says that it has only an address.
    .find(({ lat, lng }) => lat !== 0 || lng !== 0);
  if (position) return { isValid: true, value: position };

  const code = SHORT_LINK.test(link) ? 'map_link_shortened' : 'map_link_without_position';
  return { isValid: false, code };
}
