export type Axis = 'latitude' | 'longitude';

const HEMISPHERES: Record<Axis, { positive: string; negative: string }> = {
  latitude: { positive: 'N', negative: 'S' },
  longitude: { positive: 'E', negative: 'W' },
};

const NUMBER = String.raw`\d+(?:[.,]\d*)?`;
const MINUTES_AND_SECONDS = `(?: ?${NUMBER}['′’](?: ?${NUMBER}["″”])?)?`;
const DEGREES = `[-+−]?${NUMBER}(?:°${MINUTES_AND_SECONDS})?(?: ?[NSEW])?`;
const DEGREES_PATTERN = new RegExp(`^${DEGREES}$`, 'i');
const PAIR_PATTERN = new RegExp(String.raw`^\(?(${DEGREES})(?: *[,;] *| +)(${DEGREES})\)?$`, 'i');

/** Reads `52.52`, `52,52`, `33.87° S` or `52°31'12"N`. Returns null for anything else. */
export function parseDegrees(text: string, axis: Axis): number | null {
  const trimmedText = text.trim();
  if (!DEGREES_PATTERN.test(trimmedText)) return null;
  const [degrees = 0, minutes = 0, seconds = 0] =
    trimmedText
      .replaceAll(',', '.')
      .match(/[\d.]+/g)
      ?.map(Number) ?? [];
  const hemisphere = /[NSEW]$/i.exec(trimmedText)?.[0].toUpperCase();
  const { positive, negative } = HEMISPHERES[axis];
  if (minutes >= 60 || seconds >= 60) return null;
  if (hemisphere !== undefined && hemisphere !== positive && hemisphere !== negative) return null;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return hemisphere === negative || /^[-−]/.test(trimmedText) ? -magnitude : magnitude;
}

/** Splits a pasted "52.52, 13.405". "52,52" is one number with a decimal comma, not a pair. */
export function splitCoordinatePair(text: string): Record<Axis, string> | null {
  const trimmedText = text.trim();
  const [, latitude, longitude] = PAIR_PATTERN.exec(trimmedText) ?? [];
  return latitude && longitude && !DEGREES_PATTERN.test(trimmedText)
    ? { latitude, longitude }
    : null;
}

/** Six decimals are about ten centimeters. */
export function formatDegrees(degrees: number | null): string {
  return degrees === null ? '' : String(Number(degrees.toFixed(6)));
}
