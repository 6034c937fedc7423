import { isUtf8 } from 'node:buffer';

import { DOMParser } from '@xmldom/xmldom';

/** Elements that run code, embed another document, or can change a reference after loading. */
const ACTIVE_ELEMENTS = [
  'script',
  'handler',
  'foreignobject',
  'iframe',
  'embed',
  'object',
  'animate',
  'set',
];
const REFERENCE_ATTRIBUTES = ['href', 'src', 'base'];
const INTERNAL_REFERENCE = /^\s*(?:#|data:image\/(?:png|jpeg|gif|webp)[;,])/i;

function throwParseError(message: string): never {
  throw new Error(`the SVG is not well-formed XML: ${message}`);
}

function hasExternalCssReference(css: string): boolean {
  const urls = [...css.matchAll(/url\(\s*["']?([^)]*)/gi)].map(([, url = '']) => url);
  // A backslash starts a CSS escape, which can spell "url" or "@import" in other characters.
  return (
    /@import|image-set\(|\\.*\(|@\w*\\/is.test(css) ||
    !urls.every(url => INTERNAL_REFERENCE.test(url))
  );
}

function findUnsafeAttribute({ name, localName, value }: Attr): string | undefined {
  if (/^on/i.test(localName)) return `a script (${name})`;
  const isExternal = REFERENCE_ATTRIBUTES.includes(localName.toLowerCase())
    ? !INTERNAL_REFERENCE.test(value)
    : name === localName && hasExternalCssReference(value);
  return isExternal ? `an external reference (${name})` : undefined;
}

function findUnsafeElementContent(element: Element): string | undefined {
  const elementName = element.localName.toLowerCase();
  if (ACTIVE_ELEMENTS.includes(elementName)) return `active content (<${element.localName}>)`;
  if (elementName === 'style' && hasExternalCssReference(element.textContent ?? '')) {
    return 'an external reference (<style>)';
  }
  return Array.from(element.attributes, findUnsafeAttribute).find(Boolean);
}

function parseElements(svg: string): Element[] {
  const parser = new DOMParser({
    errorHandler: { warning: throwParseError, error: throwParseError, fatalError: throwParseError },
  });
  return Array.from(parser.parseFromString(svg, 'image/svg+xml').getElementsByTagName('*'));
}

function findUnsafeDeclaration(svg: string): string | undefined {
  if (/<\?xml-stylesheet/i.test(svg)) return 'an external reference (xml-stylesheet)';
  return /<!ENTITY/i.test(svg) ? 'an entity declaration' : undefined;
}

function hasIntrinsicSize(root: Element | undefined): boolean {
  const isAbsoluteLength = (name: string): boolean =>
    /^[\d.]+[a-z]*$/.test(root?.getAttribute(name) ?? '');
  return Boolean(root?.getAttribute('viewBox')) || ['width', 'height'].every(isAbsoluteLength);
}

/** Throws if displaying the SVG could run a script or make a network request, or if it has no size. */
export function assertPublishableSvg(bytes: Buffer): void {
  // The app reads SVG as UTF-8 text, and compressed or UTF-16 content would escape the checks.
  if (!isUtf8(bytes) || bytes.includes(0)) throw new Error('the SVG is not plain UTF-8 text');

  const svg = new TextDecoder().decode(bytes);
  const unsafeDeclaration = findUnsafeDeclaration(svg);
  if (unsafeDeclaration) throw new Error(`the SVG contains ${unsafeDeclaration}`);

  const elements = parseElements(svg);
  const unsafeContent = elements.map(findUnsafeElementContent).find(Boolean);
  if (unsafeContent) throw new Error(`the SVG contains ${unsafeContent}`);
  if (!hasIntrinsicSize(elements[0])) {
    throw new Error('the SVG has neither a viewBox nor an absolute width and height');
  }
}
