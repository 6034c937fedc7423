import { inflateRawSync } from 'node:zlib';

import { deflateInParallel } from './deflate';

it.each([0, 1, 512 * 1024, 512 * 1024 + 1, 1_500_000])(
  'gives one stream that inflates to its %d bytes',
  async sizeBytes => {
    const content = Buffer.alloc(sizeBytes, 'Bow shackle, galvanised, 16 mm. PCS');

    const inflatedContent = inflateRawSync(await deflateInParallel(content));

    expect(inflatedContent.equals(content)).toBe(true);
  },
);
