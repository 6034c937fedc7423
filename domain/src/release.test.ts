import { IMAGE_KEY_PATTERN, isNewerRelease, releaseSchema } from './release';

const RELEASE = {
  version: '2027.1',
  publishedAt: '2027-01-05T10:00:00Z',
  sizeBytes: 100,
  sha256: 'a'.repeat(64),
  url: 'catalogue.sqlite',
};

describe('releaseSchema', () => {
  it('accepts a release with only the five required fields', () => {
    expect(releaseSchema.parse(RELEASE)).toEqual(RELEASE);
  });

  it('converts a checksum to lower case', () => {
    expect(releaseSchema.parse({ ...RELEASE, sha256: 'A'.repeat(64) }).sha256).toBe(RELEASE.sha256);
  });

  it.each([
    { version: '' },
    { publishedAt: '05/01/2027' },
    { sizeBytes: 0 },
    { sha256: 'abc' },
    { url: '' },
  ])('rejects %j', fields => {
    expect(releaseSchema.safeParse({ ...RELEASE, ...fields }).success).toBe(false);
  });
});

it.each([
  ['2027.2', '2027-02-01', true],
  ['2026.9', '2027-02-01', true],
  ['2027.1', '2027-02-01', false],
  ['2027.2', '2027-01-05T11:00:00+02:00', false],
])('version %s of %s is newer: %s', (version, publishedAt, expected) => {
  expect(isNewerRelease({ version, publishedAt }, RELEASE)).toBe(expected);
});

it.each(['../0123456789abcdef.png', '0123456789abcdef.html', 'photo.png'])(
  '%s is not an image key',
  text => {
    expect(text).not.toMatch(IMAGE_KEY_PATTERN);
  },
);
