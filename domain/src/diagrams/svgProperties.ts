// The attribute and style values that react-native-svg draws correctly on both platforms. Its
// Android code throws on many other valid values, such as `font-size: medium`.
import { isValidPathData, isValidPointList, NUMBER } from './pathData';

type ValueCheck = (value: string) => boolean;

function createPatternCheck(pattern: string): ValueCheck {
  const expression = new RegExp(`^(?:${pattern})$`);
  return value => expression.test(value);
}

/** Each key of `checks` is a list of names, separated by spaces. */
function indexChecks(checks: Record<string, ValueCheck>): Map<string, ValueCheck> {
  return new Map(
    Object.entries(checks).flatMap(([names, check]) => names.split(' ').map(name => [name, check])),
  );
}

const LENGTH = `${NUMBER}(?:px|pt|pc|mm|cm|in|em|%)?`;
const SIZE = `(?!-)${LENGTH}`;
const SEPARATOR = '(?: *, *| +)';
const NUMBERS = ` *${NUMBER}(?:${SEPARATOR}${NUMBER})* *`;
const COLOR = String.raw`(?!inherit)[a-z]+|#(?:[\da-fA-F]{3}){1,2}|rgba?\(${NUMBERS}\)`;

const STYLE_CHECKS = indexChecks({
  'fill stroke': createPatternCheck(COLOR),
  'opacity fill-opacity stroke-opacity stroke-miterlimit stroke-dashoffset':
    createPatternCheck(NUMBER),
  'fill-rule clip-rule': createPatternCheck('nonzero|evenodd'),
  'stroke-width font-size': createPatternCheck(SIZE),
  'stroke-linecap': createPatternCheck('butt|round|square'),
  'stroke-linejoin': createPatternCheck('miter|round|bevel'),
  'stroke-dasharray': createPatternCheck(`none|${SIZE}(?:${SEPARATOR}${SIZE})*`),
  'font-family': createPatternCheck(String.raw`['"]?[a-zA-Z][\w ,'"-]*`),
  'font-style': createPatternCheck('normal|italic'),
  'font-weight': createPatternCheck('normal|bold|[1-9]00'),
  'letter-spacing word-spacing': createPatternCheck(`normal|${LENGTH}`),
  'text-anchor': createPatternCheck('start|middle|end'),
  // Editors write these two, which do not affect the supported elements.
  'enable-background line-height': createPatternCheck('[^&]*'),
});

const ATTRIBUTE_CHECKS = indexChecks({
  'x y x1 y1 x2 y2 cx cy dx dy': createPatternCheck(LENGTH),
  'width height r rx ry': createPatternCheck(SIZE),
  d: isValidPathData,
  points: isValidPointList,
  transform: createPatternCheck(String.raw`(?:(?:matrix|translate|scale|rotate)\(${NUMBERS}\) *)+`),
  viewBox: createPatternCheck(NUMBERS),
});

/** Names, namespaces and editors' own attributes, none of which affect the drawing. */
const IGNORED_ATTRIBUTE =
  /^(?:id|class|role|version|xmlns|preserveAspectRatio|(?:data-|aria-|xml:|xmlns:|inkscape:|sodipodi:)[\w-]+)$/;

/** `declarations` is the content of a `style` attribute or of a CSS rule. */
export function isSupportedStyle(declarations: string): boolean {
  return declarations
    .split(';')
    .filter(declaration => declaration.trim() !== '')
    .every(declaration => {
      const [name = '', ...valueParts] = declaration.split(':');
      return STYLE_CHECKS.get(name.trim())?.(valueParts.join(':').trim());
    });
}

export function isSupportedAttribute(name: string, value: string): boolean {
  if (name === 'style') return isSupportedStyle(value);
  const isSupportedValue = ATTRIBUTE_CHECKS.get(name) ?? STYLE_CHECKS.get(name);
  return isSupportedValue?.(value) ?? IGNORED_ATTRIBUTE.test(name);
}
