import { Parser } from 'saxen';

export type Attributes = Record<string, string | undefined>;

interface XmlListeners {
  /** `name` has no namespace prefix. Attributes are parsed only on request, and keep their prefixes. */
  onElement(name: string, getAttributes: () => Attributes): void;
  /** `elementName` is that of the element that was opened last. */
  onText?(text: string, elementName: string): void;
}

export function decodeXml(bytes: Uint8Array | undefined): string {
  return new TextDecoder().decode(bytes ?? new Uint8Array());
}

export function scanXml(xml: string, { onElement, onText }: XmlListeners): void {
  if (xml === '') return;
  const parser = new Parser();
  let elementName = '';
  parser.on('openTag', (name, getAttributes) => {
    elementName = name.slice(name.indexOf(':') + 1);
    onElement(elementName, getAttributes);
  });
  if (onText) {
    parser.on('text', (text, decodeEntities) => {
      onText(decodeEntities(text), elementName);
      // Any further text is indentation after the element's end.
      elementName = '';
    });
  }
  parser.parse(xml);
}

export function listElements(xml: string, elementName: string): Attributes[] {
  const elements: Attributes[] = [];
  scanXml(xml, {
    onElement(name, getAttributes) {
      if (name === elementName) elements.push(getAttributes());
    },
  });
  return elements;
}

export function parseXmlBoolean(value: string | undefined): boolean {
  return value === '1' || value === 'true';
}
