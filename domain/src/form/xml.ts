import { type ChildNode, type Document, Element, isTag, type ParentNode, Text } from 'domhandler';
import { decodeXML, escapeUTF8 } from 'entities';
import { DomUtils, parseDocument } from 'htmlparser2';

// Only `children` is maintained, not `parent` or the sibling links, so rows can share a node.

/** Entities stay encoded in the tree, so whatever is not edited is written back as it was read. */
const XML_OPTIONS = { xmlMode: true, decodeEntities: false };

export function parseXml(xml: string): Document {
  return parseDocument(xml, XML_OPTIONS);
}

export function serializeXml(node: ParentNode): string {
  return DomUtils.getOuterHTML(node, XML_OPTIONS);
}

export function getLocalName({ name }: Element): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Without `localName`, returns every child element. */
export function listChildren(parent: ParentNode | undefined, localName?: string): Element[] {
  const children = parent?.children.filter(isTag) ?? [];
  return localName ? children.filter(child => getLocalName(child) === localName) : children;
}

export function findChild(parent: ParentNode | undefined, localName: string): Element | undefined {
  return listChildren(parent, localName)[0];
}

/** Searches `elements` and their descendants. */
export function findElements(elements: Element[], localNames: string[]): Element[] {
  return DomUtils.findAll(element => localNames.includes(getLocalName(element)), elements);
}

export function removeChildren(parent: Element, isRemoved: (child: Element) => boolean): void {
  parent.children = listChildren(parent).filter(child => !isRemoved(child));
}

/** Creates an element with the namespace prefix of `relative`. `attributes` must be encoded. */
export function createElement(
  relative: Element,
  localName: string,
  attributes: Record<string, string> = {},
  content: ChildNode[] | string = [],
): Element {
  const prefix = relative.name.slice(0, relative.name.indexOf(':') + 1);
  const children = typeof content === 'string' ? [new Text(escapeUTF8(content))] : content;
  return new Element(prefix + localName, attributes, children);
}

export function getText(element: Element | undefined): string {
  return element ? decodeXML(DomUtils.textContent(element)) : '';
}

export function updateText(element: Element, getNewText: (text: string) => string): void {
  const text = getText(element);
  const newText = getNewText(text);
  if (newText !== text) element.children = [new Text(escapeUTF8(newText))];
}

/** Returns the empty string for an absent attribute. */
export function getAttribute(element: Element | undefined, name: string): string {
  return decodeXML(element?.attribs[name] ?? '');
}

/** Leaves an absent attribute absent. */
export function updateAttribute(
  element: Element,
  name: string,
  getNewValue: (value: string) => string,
): void {
  const value = getAttribute(element, name);
  const newValue = value && getNewValue(value);
  if (newValue !== value) element.attribs[name] = escapeUTF8(newValue);
}

/** Excel requires the schema's order, so a new child follows the last of `precedingNames`. */
export function findOrInsertChild(
  parent: Element,
  localName: string,
  precedingNames: string[],
): Element {
  const existingChild = findChild(parent, localName);
  if (existingChild) return existingChild;

  const child = createElement(parent, localName);
  const precedingIndex = parent.children.findLastIndex(
    node => isTag(node) && precedingNames.includes(getLocalName(node)),
  );
  parent.children.splice(precedingIndex + 1, 0, child);
  return child;
}
