export type Axis = 'latitude' | 'longitude';

const HEMISPHERES: Record<Axis, { positive: string; negative: string }> = {
  latitude: { positive: 'N', negative: 'S' },
  longitude: { positive: 'E', negative: 'W' },
};

// Decimal degrees with a point or a comma, and an optional degree sign and hemisphere.
const DEGREES = String.raw`[-+−]?\d+(?:[.,]\d*)?°?(?: ?[NSEW])?`;
const DEGREES_PATTERN = new RegExp(`^${DEGREES}$`, 'i');
const PAIR_PATTERN = new RegExp(String.raw`^\(?(${DEGREES})(?: *[,;] *| +)(${DEGREES})\)?$`, 'i');

/** Reads "52.52", "52,52" or "33.87° S". Returns null for anything else. */
export function parseDegrees(text: string, axis: Axis): number | null {
  const trimmedText = text.trim();
  if (!DEGREES_PATTERN.test(trimmedText)) return null;
  const degrees = Number.parseFloat(trimmedText.replace(',', '.').replace('−', '-'));
  const hemisphere = /[NSEW]$/i.exec(trimmedText)?.[0].toUpperCase();
  if (hemisphere === HEMISPHERES[axis].negative) return -Math.abs(degrees);
  return hemisphere === undefined || hemisphere === HEMISPHERES[axis].positive ? degrees : null;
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
