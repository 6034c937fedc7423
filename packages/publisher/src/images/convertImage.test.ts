import { gzipSync } from 'node:zlib';

import sharp from 'sharp';

import { convertImage } from './convertImage';

function createRaster(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'navy' } });
}

function createSvg(content, prolog = '') {
  return Buffer.from(
    `${prolog}<svg xmlns="http://www.w3.org/2000/svg" xmlns:x="http://www.w3.org/1999/xlink" viewBox="0 0 9 9">${content}</svg>`,
  );
}

async function getConvertedMetadata(source) {
  return sharp((await convertImage(await source.toBuffer())).bytes).metadata();
}

describe('a raster image', () => {
  it('becomes WebP with a long edge of 1,280 pixels', async () => {
    expect(await getConvertedMetadata(createRaster(1000, 2000).jpeg())).toMatchObject({
      format: 'webp',
      width: 640,
      height: 1280,
    });
  });

  it('is not enlarged', async () => {
    expect(await getConvertedMetadata(createRaster(300, 200).tiff())).toMatchObject({
      format: 'webp',
      width: 300,
    });
  });

  it('is rotated by its EXIF orientation', async () => {
    const source = createRaster(300, 200).withMetadata({ orientation: 6 }).jpeg();

    expect(await getConvertedMetadata(source)).toMatchObject({ width: 200, height: 300 });
  });

  it('is stripped of its metadata', async () => {
    const source = createRaster(30, 20)
      .withExif({ IFD0: { Copyright: 'Supplier' } })
      .jpeg();

    expect((await getConvertedMetadata(source)).exif).toBeUndefined();
  });

  it('is kept if it is already smaller', async () => {
    const source = await createRaster(1200, 1200).png({ palette: true, colours: 2 }).toBuffer();

    expect(await convertImage(source)).toEqual({ bytes: source, extension: 'png' });
  });

  it('is rejected if it is truncated', async () => {
    const source = await createRaster(600, 600).jpeg().toBuffer();

    await expect(convertImage(source.subarray(0, source.length / 2))).rejects.toThrow(
      /premature end/i,
    );
  });
});

describe('an SVG', () => {
  it.each([
    '<circle r="1"/>',
    '<style>.a { fill: red }</style>',
    '<text>See href="https://example.com" or url(a), onload=1</text>',
  ])('is kept unchanged with %s', async content => {
    expect(await convertImage(createSvg(content))).toEqual({
      bytes: createSvg(content),
      extension: 'svg',
    });
  });

  it.each([
    '<marker id="a" orient="auto-start-reverse"/><path d="M0 0A4 4 0 0 1 8 0" marker-end="url(#a)"/>',
    '<text y="8" style="font-size: medium">A</text>',
    '<g id="a"/><use x:href="#a" fill="url(#a)"/>',
    '<style>.a { fill: url("#a") }</style>',
    '<image href="data:image/png;base64,AAAA"/>',
  ])('becomes opaque WebP of 2,048 pixels with %s', async content => {
    const { bytes } = await convertImage(createSvg(content));

    expect(await sharp(bytes).metadata()).toMatchObject({
      format: 'webp',
      width: 2048,
      hasAlpha: false,
    });
  });

  it.each([
    ['<script>run()</script>', 'active content'],
    ['<s:script xmlns:s="http://www.w3.org/2000/svg"/>', 'active content'],
    ['<foreignObject/>', 'active content'],
    ['<set attributeName="href" to="a.png"/>', 'active content'],
    ['<circle onclick="run()"/>', 'a script'],
    ['<a href="javascript:run()"/>', 'an external reference'],
    ['<image x:href="https://example.invalid/a.png"/>', 'an external reference'],
    ['<use href="other.svg#a"/>', 'an external reference'],
    ['<image href="data:image/svg+xml,a"/>', 'an external reference'],
    ['<circle fill="&#117;rl(other.svg#a)"/>', 'an external reference'],
    ['<circle style="fill: \\75rl(other.svg#a)"/>', 'an external reference'],
    ['<style><![CDATA[@import "a.css";]]></style>', 'an external reference'],
  ])('is rejected with %s', async (content, expectedMessage) => {
    await expect(convertImage(createSvg(content))).rejects.toThrow(expectedMessage);
  });

  it.each([
    ['<?xml-stylesheet href="a.css"?>', 'an external reference'],
    ['<!DOCTYPE svg [<!ENTITY a "b">]>', 'an entity declaration'],
  ])('is rejected with the prolog %s', async (prolog, expectedMessage) => {
    await expect(convertImage(createSvg('', prolog))).rejects.toThrow(expectedMessage);
  });

  it('is rejected if it is compressed', async () => {
    await expect(convertImage(gzipSync(createSvg('')))).rejects.toThrow('not plain UTF-8 text');
  });
});

it('rejects an SVG without an intrinsic size', async () => {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="100%"><rect width="9" height="9"/></svg>';

  await expect(convertImage(Buffer.from(svg))).rejects.toThrow('neither a viewBox');
});
