import { isSupportedSvg } from './svgSubset';

function createSvg(content) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9">${content}</svg>`;
}

it.each([
  '<g fill="none" stroke="#17212b" stroke-dasharray="12 3, 2 3"><circle cx="4" cy="4" r=".5"/></g>',
  '<polygon points="0,0 4,-2 4 2" transform="rotate(90 4 4) scale(2)"/>',
  '<text x="1" y="5" style="font-size: 12px; font-family: \'DejaVu Sans\'">&#216;<tspan dy="1em">2</tspan></text>',
  '<defs><style type="text/css"><![CDATA[ .a, g #b { fill: rgb(0, 0, 9); } ]]></style></defs>',
  '<!-- Side view --><title>Bolt</title><metadata><rdf:RDF/></metadata><g inkscape:label="A"/>',
])('supports %s', content => {
  expect(isSupportedSvg(createSvg(content))).toBe(true);
});

it('supports the prologue that SVG editors write', () => {
  const prologue = '\uFEFF<?xml version="1.0"?>\n<!-- Generator -->\n<!DOCTYPE svg>\n';

  expect(isSupportedSvg(prologue + createSvg(''))).toBe(true);
});

it.each([
  '<defs><marker id="a" orient="auto-start-reverse"/></defs>',
  '<path d="M0 0A4 4 0 0 1 8 0" marker-end="url(#a)"/>',
  '<text font-size="medium">A</text>',
  '<text style="font-size: medium">A</text>',
  '<style>text { font-size: medium }</style>',
  '<style>@media screen { text { fill: red } }</style>',
  '<g font-weight="inherit"/>',
  '<g text-anchor="left"/>',
  '<g style="font: 12px serif"/>',
  '<g style="font-family: &quot;Arial&quot;"/>',
  '<rect width="auto"/>',
  '<path d="M0 0H9" stroke-width="thin"/>',
  '<path d="M0 0H9" stroke-linejoin="arcs"/>',
  '<path d="M0 0L9"/>',
  '<polyline points="0 0 9"/>',
  '<polyline points="0 0 10-5"/>',
  '<g id="a"><use href="#a"/></g>',
  '<tspan>A</tspan>',
  '<g>A</g>',
  '<text><![CDATA[&amp;]]></text>',
])('does not support %s', content => {
  expect(isSupportedSvg(createSvg(content))).toBe(false);
});

it.each(['', 'text', '<html/>'])('does not support the document %j', xml => {
  expect(isSupportedSvg(xml)).toBe(false);
});
