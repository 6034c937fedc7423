export type FileBytes = Uint8Array<ArrayBuffer>;

export function concatenateBytes(firstBytes: Uint8Array, secondBytes: Uint8Array): FileBytes {
  const bytes = new Uint8Array(firstBytes.length + secondBytes.length);
  bytes.set(firstBytes);
  bytes.set(secondBytes, firstBytes.length);
  return bytes;
}

export function copyRange(bytes: Uint8Array, offset: number, length: number): FileBytes {
  if (offset + length > bytes.length) {
    throw new Error(`cannot read ${length} bytes at offset ${offset} of ${bytes.length}`);
  }
  return new Uint8Array(bytes.subarray(offset, offset + length));
}
