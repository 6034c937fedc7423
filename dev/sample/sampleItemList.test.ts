import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@jest/globals';
import Papa from 'papaparse';

import { STANDARD_CATEGORY_NAMES } from '@forepeak/domain/categories';
import { getCategoryId, getSectionId } from '@forepeak/domain/codes';
import { isKnownUnit } from '@forepeak/domain/units';

import { createSampleRows, writeSampleItemList } from './sampleItemList';
import { MAX_SUBSECTION_ITEMS } from './sections';

const rows = createSampleRows();

function countDistinct(values) {
  return new Set(values).size;
}

describe('createSampleRows', () => {
  it('returns more than 51,000 items', () => {
    expect(rows.length).toBeGreaterThan(51_000);
  });

  it('fills the 35 standard categories', () => {
    const categoryNames = new Map(rows.map(row => [getCategoryId(row.code), row.category]));

    expect(categoryNames).toEqual(STANDARD_CATEGORY_NAMES);
  });

  it('gives every category more than one section', () => {
    const secondSectionRows = rows.filter(row => row.code.endsWith('0201'));

    expect(secondSectionRows).toHaveLength(STANDARD_CATEGORY_NAMES.size);
  });

  it('gives each section a name that is unique in its category', () => {
    const sectionCount = countDistinct(rows.map(row => getSectionId(row.code)));

    expect(countDistinct(rows.map(row => `${row.category}/${row.section}`))).toBe(sectionCount);
  });

  it('limits the item count of each subsection', () => {
    const itemCounts = new Map();
    for (const row of rows) {
      const key = `${getSectionId(row.code)}/${row.subsection}`;
      itemCounts.set(key, (itemCounts.get(key) ?? 0) + 1);
    }

    expect(Math.max(...itemCounts.values())).toBeLessThanOrEqual(MAX_SUBSECTION_ITEMS);
  });

  it('uses only known units', () => {
    expect(rows.filter(row => !isKnownUnit(row.unit))).toEqual([]);
  });

  it('leaves no template placeholder or rounding error in a name', () => {
    expect(rows.filter(row => /#|NaN|\.\d{4}/.test(row.name))).toEqual([]);
  });

  it('includes long names that differ only at the end', () => {
    const longNames = rows.map(row => row.name).filter(name => name.length > 75);

    expect(countDistinct(longNames.map(name => name.slice(0, 70)))).toBeLessThan(longNames.length);
  });

  it('gives most items an image', () => {
    expect(rows.filter(row => row.images.length > 0).length / rows.length).toBeGreaterThan(0.7);
  });

  it.each([0, 1.5, 11])('rejects scale %d', scale => {
    expect(() => createSampleRows(scale)).toThrow(`from 1 to 10, got ${scale}`);
  });

  it('grows the vocabulary with the scale', () => {
    const countWords = sampleRows =>
      countDistinct(sampleRows.flatMap(row => row.name.match(/[a-z]+/gi)));

    expect(countWords(createSampleRows(2))).toBeGreaterThan(1.5 * countWords(rows));
  });
});

describe.each([1, 10])('createSampleRows at scale %d', scale => {
  let scaledRows;

  beforeAll(() => {
    scaledRows = createSampleRows(scale);
  });

  it('gives every item a unique valid code', () => {
    const validCodes = scaledRows.map(row => row.code).filter(code => /^\d{6}$/.test(code));

    expect(countDistinct(validCodes)).toBe(rows.length * scale);
  });

  it('gives every item a unique name', () => {
    expect(countDistinct(scaledRows.map(row => row.name))).toBe(rows.length * scale);
  });
});

describe('writeSampleItemList', () => {
  let outputDirectory;

  beforeAll(async () => {
    outputDirectory = await mkdtemp(path.join(tmpdir(), 'forepeak-sample-list-'));
  });

  afterAll(() => rm(outputDirectory, { recursive: true }));

  async function generateCsv(fileName) {
    const outputFile = path.join(outputDirectory, fileName);
    await writeSampleItemList(outputFile);
    return readFile(outputFile, 'utf8');
  }

  it('writes the columns that the publisher reads', async () => {
    const name = 'Hexagon head bolt, stainless A4, M12 x 50 mm';

    const { data: records } = Papa.parse(await generateCsv('items.csv'), { header: true });

    expect(records.find(record => record.name === name)).toMatchObject({
      code: expect.stringMatching(/^69\d{4}$/),
      name,
      description: expect.stringMatching(/^Metric coarse thread.*A4 \(316\)/),
      unit: 'PCS',
      category: 'Screws & Nuts',
      section: 'Hexagon head bolts, stainless A4, M5 to M18',
      subsection: 'Hexagon head bolts, M12 to M16',
      image: 'hexBolt.svg;metricThread.png',
    });
  });

  it('writes the same text on every run', async () => {
    const isIdentical = (await generateCsv('first.csv')) === (await generateCsv('second.csv'));

    expect(isIdentical).toBe(true);
  });
});
