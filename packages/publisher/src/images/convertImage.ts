import type { default as Sharp, Metadata } from 'sharp';

import { findUnsafeSvgContent } from './svgSafety';

const MAX_EDGE_PIXELS = 1280;
const WEBP_QUALITY = 75;

/** Increment after any change to the output, so that earlier conversions are not reused. */
export const CONVERSION_VERSION = 1;

/** The raster formats that the app displays, by sharp's format name. */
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

/** The format comes from the content, not the file name. Rejects with the reason for a refusal. */
export async function convertImage(source: Buffer): Promise<ConvertedImage> {
  // Loading libvips is slow, and most runs of the command convert nothing.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const sharp: typeof Sharp = require('sharp');
  const metadata = await sharp(source).metadata();

  if (metadata.format === 'svg') {
    const unsafeContent = findUnsafeSvgContent(source.toString());
    if (unsafeContent) throw new Error(`the SVG contains ${unsafeContent}`);
    return { bytes: source, extension: 'svg' };
  }

  const webp = await sharp(source)
    .autoOrient()
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: WEBP_QUALITY })
    .toBuffer();

  const sourceExtension = DISPLAYABLE_EXTENSIONS[metadata.format];
  return sourceExtension && source.length <= webp.length && isPublishableUnchanged(metadata)
    ? { bytes: source, extension: sourceExtension }
    : { bytes: webp, extension: 'webp' };
}

function isPublishableUnchanged({ width, height, exif, iptc, xmp, comments }: Metadata): boolean {
  return Math.max(width, height) <= MAX_EDGE_PIXELS && !(exif || iptc || xmp || comments);
}
