import type { CategoryImages } from './categoryImages';
import { getRequiredCacheBytes, planCategory } from './downloadPlan';

const IMAGE_BYTES = 10_000;

function createCache(cachedKeys: string[]) {
  return {
    hasImage: (imageKey: string) => cachedKeys.includes(imageKey),
    getImageBytes: (imageKey: string) => (cachedKeys.includes(imageKey) ? IMAGE_BYTES : 0),
  };
}

function createCategory(id: string, imageKeys: string[]): CategoryImages {
  const imageBytes = imageKeys.length * IMAGE_BYTES;
  const archive = {
    categoryId: id,
    url: 'images.zip',
    sha256: '0'.repeat(64),
    sizeBytes: imageBytes,
    extractedBytes: imageBytes,
    imageCount: imageKeys.length,
  };
  return { id, name: id, imageKeys, imageBytes, archive, partialBytes: 0 };
}

describe('planCategory', () => {
  const category = createCategory('23', ['a', 'b', 'c', 'd']);

  it('chooses the archive if nothing is cached', () => {
    expect(planCategory(category, createCache([]))).toMatchObject({
      archive: category.archive,
      sizeBytes: 40_000,
    });
  });

  it('chooses single images if most are cached', () => {
    const plan = planCategory(category, createCache(['a', 'b', 'c']));

    expect(plan).toMatchObject({ archive: null, missingKeys: ['d'], sizeBytes: 10_700 });
  });

  it('chooses the rest of a partial archive if that is smaller than the missing images', () => {
    const plan = planCategory({ ...category, partialBytes: 35_000 }, createCache(['a', 'b']));

    expect(plan).toMatchObject({ archive: category.archive, sizeBytes: 5_000 });
  });

  it('plans nothing for a complete category', () => {
    const plan = planCategory(category, createCache(category.imageKeys));

    expect(plan).toMatchObject({ archive: null, imageCount: 0, sizeBytes: 0 });
  });

  it('gives no size if the backend lists none', () => {
    const plan = planCategory({ ...category, archive: null, imageBytes: null }, createCache([]));

    expect(plan).toMatchObject({ imageCount: 4, sizeBytes: null });
  });
});

describe('getRequiredCacheBytes', () => {
  const cache = createCache(['a']);
  const plans = [
    createCategory('19', ['a']),
    createCategory('21', ['b', 'shared']),
    createCategory('23', ['c', 'shared']),
  ].map(category => planCategory(category, cache));

  it('counts an image that two categories share once', () => {
    expect(getRequiredCacheBytes(plans.slice(1), cache)).toBe(3 * IMAGE_BYTES);
  });

  it('counts cached images beside the missing ones', () => {
    expect(getRequiredCacheBytes(plans.slice(0, 2), cache)).toBe(3 * IMAGE_BYTES);
  });
});
