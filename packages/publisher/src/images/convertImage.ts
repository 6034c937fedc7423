import type { default as Sharp, Metadata } from 'sharp';

import { isSupportedSvg } from '@forepeak/domain/diagrams/svgSubset';

import { assertPublishableSvg } from './svgChecks';

/** Increment after any change to the output, so that earlier conversions are not reused. */
export const CONVERSION_VERSION = 2;

const MAX_EDGE_PIXELS = 1280;
const WEBP_QUALITY = 75;
/** Keeps a diagram's dimensions legible at the viewer's largest zoom. */
const DIAGRAM_EDGE_PIXELS = 2048;

/** The extensions of the raster formats that the app displays, by sharp's format name. */
const DISPLAYABLE_EXTENSIONS: Record<string, string> = {
  gif: 'gif',
  jpeg: 'jpg',
  png: 'png',
  webp: 'webp',
};

interface ConvertedImage {
  bytes: Buffer;
  extension: string;
}

/** Evaluates sharp on first use, because loading libvips is slow and most runs convert nothing. */
function loadSharp(): typeof Sharp {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('sharp');
}

/** Metadata can hold a location or an author's name. */
function isPublishableUnchanged({ width, height, exif, iptc, xmp, comments }: Metadata): boolean {
  return Math.max(width, height) <= MAX_EDGE_PIXELS && !(exif || iptc || xmp || comments);
}

function renderLetter(letter: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="20" height="20"><text y="15">${letter}</text></svg>`;
  return loadSharp()(Buffer.from(svg)).raw().toBuffer();
}

/** Without a font, sharp draws every letter as the same empty box and reports no error. */
async function assertFontInstalled(): Promise<void> {
  if ((await renderLetter('I')).equals(await renderLetter('W'))) {
    throw new Error('the SVG has text, and this computer has no font to draw it with');
  }
}

async function convertSvg(source: Buffer): Promise<ConvertedImage> {
  assertPublishableSvg(source);
  if (isSupportedSvg(source.toString())) return { bytes: source, extension: 'svg' };

  if (source.includes('text>')) await assertFontInstalled();
  const bytes = await loadSharp()(source)
    .resize(DIAGRAM_EDGE_PIXELS, DIAGRAM_EDGE_PIXELS, { fit: 'inside' })
    .flatten({ background: 'white' })
    .webp({ quality: WEBP_QUALITY })
    .toBuffer();
  return { bytes, extension: 'webp' };
}

/** The format comes from the content, not the file name. Rejects with the reason if it is unsupported. */
export async function convertImage(source: Buffer): Promise<ConvertedImage> {
  const image = loadSharp()(source);
  const metadata = await image.metadata();
  if (metadata.format === 'svg') return convertSvg(source);

  const webp = await image
    .autoOrient()
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: WEBP_QUALITY })
    .toBuffer();

  const sourceExtension = DISPLAYABLE_EXTENSIONS[metadata.format];
  return sourceExtension && source.length <= webp.length && isPublishableUnchanged(metadata)
    ? { bytes: source, extension: sourceExtension }
    : { bytes: webp, extension: 'webp' };
}
