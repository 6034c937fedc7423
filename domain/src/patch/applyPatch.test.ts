import fc from 'fast-check';

import { applyPatch, PATCH_CHUNK_BYTES } from './applyPatch';
import { PAGE_SIZE_BYTES } from './cellPointers';
import { createPatch } from './createPatch';
import { PatchError } from './patchError';

const BASE = Buffer.from('Bow shackle, galvanised');
const LARGE_BASE = Buffer.from(Array.from({ length: 30_000 }, (_, index) => index).join());

function createSource(bytes) {
  return {
    sizeBytes: bytes.length,
    readRange: jest.fn(async (offset, length) => bytes.subarray(offset, offset + length)),
  };
}

async function listTargetChunks(base, patch) {
  const chunks = [];
  await applyPatch(createSource(base), createSource(patch), async chunk => {
    chunks.push(chunk);
  });
  return chunks;
}

async function computeTarget(base, patch) {
  return Buffer.concat(await listTargetChunks(base, patch));
}

function createPage({ pageType, cellCount, pattern }) {
  const page = Buffer.alloc(PAGE_SIZE_BYTES, pattern);
  page.writeUint8(pageType, 0);
  page.writeUint16BE(cellCount, 3);
  return page;
}

it('copies ranges of the base and inserts bytes', async () => {
  const target = await computeTarget(BASE, Buffer.from('B\n3:Dee8@3,0;'));

  expect(target.toString()).toBe('Dee shackle');
});

it('decodes the cell pointers of a leaf page from their differences', async () => {
  const encodedPage = createPage({ pageType: 13, cellCount: 2, pattern: 0 });
  encodedPage.write('e0100020', 8, 'hex');
  const patch = Buffer.concat([Buffer.from('200\n200:'), encodedPage, Buffer.from('0;')]);

  const target = await computeTarget(BASE, patch);

  expect(target.toString('hex', 8, 14)).toBe('1ff01fd00000');
});

it('restores any target that is made of new and moved blocks', async () => {
  const pattern = fc.uint8Array({ minLength: 1, maxLength: 80, size: 'max' });
  const page = fc
    .record({ pageType: fc.constantFrom(5, 10, 13), cellCount: fc.nat(5000), pattern })
    .map(createPage);
  const blocks = fc.array(fc.oneof({ arbitrary: page, weight: 3 }, pattern), { maxLength: 4 });
  const baseAndTargetBlocks = fc
    .tuple(blocks, blocks)
    .chain(([baseBlocks, newBlocks]) =>
      fc.tuple(fc.constant(baseBlocks), fc.shuffledSubarray([...baseBlocks, ...newBlocks])),
    );

  await fc.assert(
    fc.asyncProperty(baseAndTargetBlocks, async ([baseBlocks, targetBlocks]) => {
      const base = Buffer.concat(baseBlocks);
      const expectedTarget = Buffer.concat(targetBlocks);

      const target = await computeTarget(base, createPatch(base, expectedTarget));

      expect(target.equals(expectedTarget)).toBe(true);
    }),
  );
});

it('restores a target whose ranges span several chunks', async () => {
  const insertion = Buffer.alloc(PATCH_CHUNK_BYTES + 1, 'new');
  const expectedTarget = Buffer.concat([LARGE_BASE.subarray(100), insertion, LARGE_BASE]);

  const target = await computeTarget(LARGE_BASE, createPatch(LARGE_BASE, expectedTarget));

  expect(target.equals(expectedTarget)).toBe(true);
});

it.each([
  [0, []],
  [PATCH_CHUNK_BYTES, [PATCH_CHUNK_BYTES]],
  [2 * PATCH_CHUNK_BYTES + 1, [PATCH_CHUNK_BYTES, PATCH_CHUNK_BYTES, 1]],
])('writes a target of %d bytes in chunks of %j', async (targetBytes, expectedLengths) => {
  const chunks = await listTargetChunks(BASE, createPatch(BASE, Buffer.alloc(targetBytes)));

  expect(chunks.map(chunk => chunk.length)).toEqual(expectedLengths);
});

it('reads the base in chunks', async () => {
  const base = createSource(Buffer.alloc(PATCH_CHUNK_BYTES + 1));

  await applyPatch(base, createSource(Buffer.from('0\n0;')), jest.fn());

  expect(base.readRange.mock.calls).toEqual([
    [0, PATCH_CHUNK_BYTES],
    [PATCH_CHUNK_BYTES, 1],
  ]);
});

it('stops at the first chunk that cannot be written', async () => {
  const patch = createSource(createPatch(BASE, LARGE_BASE));
  const appendChunk = jest.fn().mockRejectedValue(new Error('aborted'));

  await expect(applyPatch(createSource(BASE), patch, appendChunk)).rejects.toThrow('aborted');
  expect(appendChunk).toHaveBeenCalledTimes(1);
});

it.each([
  ['no content', ''],
  ['another format', '<html>Log in</html>'],
  ['an unknown command', '3\n3!Dee0;'],
  ['a copy past the end of the base', '8\n8@K,0;'],
  ['an insertion past its own end', '9\n9:Dee0;'],
  ['more bytes than it declares', '2\n3:Dee0;'],
  ['fewer bytes than it declares', '4\n3:Dee0;'],
  ['no final field', '3\n3:Dee'],
])('rejects a patch with %s', async (_description, patchText) => {
  await expect(computeTarget(BASE, Buffer.from(patchText))).rejects.toThrow(PatchError);
});

it('rejects a target over the size limit of a database', async () => {
  await expect(computeTarget(BASE, Buffer.from('~~~~~\n0;'))).rejects.toThrow(
    'the limit is 500000000',
  );
});
