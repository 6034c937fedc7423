import { estimateUpdateImages } from './updateImages';

const ARCHIVE = { categoryId: '23', sha256: 'new', imageCount: 100, sizeBytes: 500_000 };
const ADDED_IMAGES = [{ categoryId: '23', imageCount: 2, sizeBytes: 10_000 }];
const RELEASE = {
  sha256: 'target',
  imageArchives: [ARCHIVE],
  patches: [{ baseSha256: 'base', addedImages: ADDED_IMAGES }],
};

function createInstalled({ archiveSha256 = 'old', ...plan } = {}) {
  const category = { id: '23', archive: { sha256: archiveSha256 } };
  return {
    sha256: 'base',
    plans: [{ category, imageCount: 0, sizeBytes: 0, missingBytes: 0, ...plan }],
  };
}

it('counts the added images and their requests', () => {
  expect(estimateUpdateImages(RELEASE, createInstalled(), ['23'])).toEqual({
    imageCount: 2,
    sizeBytes: 11_400,
    isUpperBound: false,
  });
});

it('includes the images that are missing already', () => {
  const installed = createInstalled({ imageCount: 1, missingBytes: 5_000, sizeBytes: 5_700 });

  expect(estimateUpdateImages(RELEASE, installed, ['23'])).toMatchObject({
    imageCount: 3,
    sizeBytes: 17_100,
  });
});

it('counts a newly illustrated category if all are chosen', () => {
  expect(estimateUpdateImages(RELEASE, { sha256: 'base', plans: [] }, 'all')).toEqual({
    imageCount: 100,
    sizeBytes: 500_000,
    isUpperBound: false,
  });
});

it('gives no size if the backend lists no archives', () => {
  expect(estimateUpdateImages({ sha256: 'target' }, createInstalled(), 'all')).toBeNull();
});

describe('without a patch', () => {
  const release = { ...RELEASE, patches: [] };

  it('gives a changed archive as the upper bound', () => {
    expect(estimateUpdateImages(release, createInstalled(), 'all')).toMatchObject({
      sizeBytes: 500_000,
      isUpperBound: true,
    });
  });

  it('counts nothing for an unchanged archive', () => {
    const installed = createInstalled({ archiveSha256: ARCHIVE.sha256 });

    expect(estimateUpdateImages(release, installed, 'all')).toMatchObject({
      imageCount: 0,
      sizeBytes: 0,
    });
  });
});
