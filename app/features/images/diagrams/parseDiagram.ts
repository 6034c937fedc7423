import { decodeXML } from 'entities';
import { type JsxAST, parse, type XmlAST } from 'react-native-svg';
import { inlineStyles } from 'react-native-svg/css';

import { isSupportedSvg } from '@forepeak/domain/diagrams/svgSubset';

import type { Point, Size } from '../viewer/zoom';

/** CSS pixels, which are the user units of an SVG without a `viewBox`. */
const PIXELS_PER_UNIT: Record<string, number> = {
  '': 1,
  px: 1,
  pt: 96 / 72,
  pc: 16,
  mm: 96 / 25.4,
  cm: 96 / 2.54,
  in: 96,
};

export interface Diagram {
  ast: JsxAST;
  viewBox: Point & Size;
}

/** Returns NaN for a missing or relative length. */
function parseLength(length: unknown): number {
  const [, value, unit = ''] = /^\s*([\d.]+)([a-z]*)\s*$/.exec(String(length)) ?? [];
  return Number(value) * (PIXELS_PER_UNIT[unit] ?? NaN);
}

function parseViewBox({ viewBox, width, height }: JsxAST['props']): Diagram['viewBox'] {
  if (typeof viewBox !== 'string') {
    return { x: 0, y: 0, width: parseLength(width), height: parseLength(height) };
  }
  const values = viewBox.trim().split(/[\s,]+/);
  return {
    x: Number(values[0]),
    y: Number(values[1]),
    width: Number(values[2]),
    height: Number(values[3]),
  };
}

/** react-native-svg would draw entities and indentation literally. */
function decodeTexts(element: XmlAST): XmlAST {
  const children = element.children.map(child =>
    typeof child === 'string' ? decodeXML(child.replace(/\s+/g, ' ')) : decodeTexts(child),
  );
  return { ...element, children };
}

/**
 * Parses an SVG and applies its `<style>` rules. Returns null if react-native-svg must not draw it.
 * Throws if it is malformed or has no size.
 */
export function parseDiagram(xml: string): Diagram | null {
  if (!isSupportedSvg(xml)) return null;
  const ast = parse(xml, root => decodeTexts(inlineStyles(root)));
  if (!ast) throw new Error('xml has no root element');
  const viewBox = parseViewBox(ast.props);
  if (!(viewBox.width > 0 && viewBox.height > 0)) {
    throw new Error('xml has neither a viewBox nor an absolute width and height');
  }
  return { ast, viewBox };
}
