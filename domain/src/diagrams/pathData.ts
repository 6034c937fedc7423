// Android's path parser throws on any error, where a browser draws the part before it.

const SPACE = String.raw`[ \t\r\n]*`;

/** Fits a 32-bit float. The lookaheads keep "12" from matching as two numbers. */
export const NUMBER = String.raw`[-+]?(?:\d{0,12}\.\d+|\d{1,12}(?!\.))(?:[eE](?:-\d\d?|\+?\d))?(?!\d)`;

const VALUE = `${SPACE}${NUMBER}${SPACE},?`;
const FLAG = `${SPACE}[01],?`;

/** One set of arguments for each command. A command may have several sets. */
const ARGUMENT_PATTERNS = new Map(
  Object.entries({
    m: VALUE.repeat(2),
    l: VALUE.repeat(2),
    h: VALUE,
    v: VALUE,
    c: VALUE.repeat(6),
    s: VALUE.repeat(4),
    q: VALUE.repeat(4),
    t: VALUE.repeat(2),
    a: VALUE.repeat(3) + FLAG.repeat(2) + VALUE.repeat(2),
  }).map(([command, pattern]) => [command, new RegExp(pattern, 'gy')]),
);

function isValidSegment(segment: string): boolean {
  const pattern = ARGUMENT_PATTERNS.get(segment.charAt(0).toLowerCase());
  if (!pattern) return /^z[ \t\r\n]*$/i.test(segment);
  return segment.length > 1 && segment.slice(1).replace(pattern, '') === '';
}

/** Validates the `d` attribute of a path. */
export function isValidPathData(pathData: string): boolean {
  const segments = pathData.replace(/^[ \t\r\n]+/, '').split(/(?=[a-df-z])/i);
  return /^m/i.test(segments[0] ?? '') && segments.every(isValidSegment);
}

/** react-native-svg deletes the character before a minus sign, so that must be a separator. */
export function isValidPointList(points: string): boolean {
  return !/\d-/.test(points) && isValidSegment(`M${points}`);
}
