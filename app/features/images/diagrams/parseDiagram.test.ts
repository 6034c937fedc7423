import { parseDiagram } from './parseDiagram';

it.each([
  ['viewBox="-10 5 400 300" width="8cm" height="6cm"', { x: -10, y: 5, width: 400, height: 300 }],
  ['viewBox=" 0,0, 40.5,30 "', { x: 0, y: 0, width: 40.5, height: 30 }],
  ['width="400" height="300px"', { x: 0, y: 0, width: 400, height: 300 }],
  ['width="2in" height="72pt"', { x: 0, y: 0, width: 192, height: 96 }],
])('takes the view box from %s', (attributes, expectedViewBox) => {
  expect(parseDiagram(`<svg ${attributes}></svg>`).viewBox).toEqual(expectedViewBox);
});

it('applies the rules of a style element', () => {
  const { ast } = parseDiagram(
    '<svg viewBox="0 0 9 9"><style>.edge { stroke: red }</style><path class="edge" d="M0 0H9"/></svg>',
  );

  expect(ast.children.at(-1)).toMatchObject({ props: { style: { stroke: 'red' } } });
});

it('accepts the XML prologue that SVG editors write', () => {
  const prologue = '\uFEFF<?xml version="1.0"?>\n<!-- Generator -->\n<!DOCTYPE svg>\n';

  expect(parseDiagram(`${prologue}<svg viewBox="0 0 9 6"></svg>`).viewBox.width).toBe(9);
});

it.each(['<svg></svg>', '<svg width="100%" height="100%"></svg>', '<svg viewBox="0 0 0 0"></svg>'])(
  'rejects %s, which has no size',
  xml => {
    expect(() => parseDiagram(xml)).toThrow('neither a viewBox nor an absolute width and height');
  },
);

it('decodes the entities of a text', () => {
  const { ast } = parseDiagram(
    '<svg viewBox="0 0 9 9"><text>&#216; 1/2&quot; &amp;lt;</text></svg>',
  );

  expect(ast.children[0].props.children).toEqual(['Ø 1/2" &lt;']);
});

it('returns null for an SVG outside the supported subset', () => {
  expect(parseDiagram('<svg viewBox="0 0 9 9"><text font-size="medium">A</text></svg>')).toBeNull();
});
