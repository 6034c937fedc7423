import { DomUtils, parseDocument } from 'htmlparser2';

import { isSupportedAttribute, isSupportedStyle } from './svgProperties';

type XmlNode = ReturnType<typeof parseDocument>['children'][number];

const SHAPES = ['path', 'rect', 'circle', 'ellipse', 'line', 'polyline', 'polygon'];
const GROUP_CHILDREN = ['g', 'text', 'defs', 'style', ...SHAPES];
const CHILDREN_BY_PARENT: Record<string, string[]> = {
  svg: GROUP_CHILDREN,
  g: GROUP_CHILDREN,
  defs: ['style'],
  text: ['tspan'],
  tspan: ['tspan'],
};

/** No renderer draws these or their content. */
const IGNORED_ELEMENTS = ['title', 'desc', 'metadata', 'sodipodi:namedview'];

/** A CSS rule without its closing brace, whose selectors are only names, classes and ids. */
const SIMPLE_RULE = /^[\w\s.,#-]+\{([^{]*)$/;

function isSupportedStyleSheet(css: string): boolean {
  return css.split('}').every(rule => {
    const declarations = SIMPLE_RULE.exec(rule)?.[1];
    return declarations === undefined ? rule.trim() === '' : isSupportedStyle(declarations);
  });
}

function isSupportedNode(node: XmlNode, supportedNames: string[]): boolean {
  if (DomUtils.isText(node)) return supportedNames.includes('tspan') || node.data.trim() === '';
  if (!DomUtils.isTag(node)) return !DomUtils.isCDATA(node);
  if (IGNORED_ELEMENTS.includes(node.name)) return true;
  if (!supportedNames.includes(node.name)) return false;
  if (node.name === 'style') return isSupportedStyleSheet(DomUtils.textContent(node));
  return (
    Object.entries(node.attribs).every(([name, value]) => isSupportedAttribute(name, value)) &&
    node.children.every(child => isSupportedNode(child, CHILDREN_BY_PARENT[node.name] ?? []))
  );
}

/**
 * Returns whether `xml` has only shapes, groups, text and plain styles. Any other SVG must not reach
 * react-native-svg, whose native code can crash on it: on a marker, for example.
 */
export function isSupportedSvg(xml: string): boolean {
  // react-native-svg receives attribute values without decoding their entities.
  const { children } = parseDocument(xml, { xmlMode: true, decodeEntities: false });
  return children.some(DomUtils.isTag) && children.every(node => isSupportedNode(node, ['svg']));
}
