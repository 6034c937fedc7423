// A Fossil delta is a sequence of fields, each an integer and a terminator character:
//
//   SIZE\n            the size of the target; always the first field
//   LENGTH@OFFSET,    copies LENGTH bytes from OFFSET of the base
//   LENGTH:BYTES      inserts the LENGTH bytes that follow
//   CHECKSUM;         ends the delta
//
// The library's `applyDelta` cannot pause, and copies byte by byte into an array of numbers, which
// blocks an engine without a JIT for too long.
import { MAX_DATABASE_BYTES } from '../release';
import { PatchError } from './patchError';

const DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ_abcdefghijklmnopqrstuvwxyz~';
const COMMAND_TERMINATORS = '@:;';

interface Field {
  value: number;
  terminator: string;
  /** The offset after the terminator. */
  endOffset: number;
}

function readField(delta: Uint8Array, startOffset: number, expectedTerminators: string): Field {
  let value = 0;
  for (let offset = startOffset; offset < delta.length; offset++) {
    const character = String.fromCharCode(delta[offset] ?? 0);
    const digit = DIGITS.indexOf(character);
    if (digit === -1) {
      if (!expectedTerminators.includes(character)) break;
      return { value, terminator: character, endOffset: offset + 1 };
    }
    value = value * DIGITS.length + digit;
  }
  throw new PatchError(
    `Expected an integer and one of ${JSON.stringify(expectedTerminators)} at offset ${startOffset}`,
  );
}

function getRange(bytes: Uint8Array, offset: number, length: number): Uint8Array {
  if (offset + length > bytes.length) {
    throw new PatchError(`Cannot read ${length} bytes at offset ${offset} of ${bytes.length}`);
  }
  return bytes.subarray(offset, offset + length);
}

/** Yields the ranges of `base` and `delta` that make up the target. It ignores the checksum. */
export function* readTargetRanges(base: Uint8Array, delta: Uint8Array): Generator<Uint8Array> {
  const { value: targetBytes, endOffset } = readField(delta, 0, '\n');
  if (targetBytes > MAX_DATABASE_BYTES) {
    throw new PatchError(`The target has ${targetBytes} bytes; the limit is ${MAX_DATABASE_BYTES}`);
  }

  let remainingBytes = targetBytes;
  let command = readField(delta, endOffset, COMMAND_TERMINATORS);
  while (command.terminator !== ';' && command.value <= remainingBytes) {
    const length = command.value;
    let nextOffset: number;
    if (command.terminator === '@') {
      const baseOffset = readField(delta, command.endOffset, ',');
      yield getRange(base, baseOffset.value, length);
      nextOffset = baseOffset.endOffset;
    } else {
      yield getRange(delta, command.endOffset, length);
      nextOffset = command.endOffset + length;
    }
    remainingBytes -= length;
    command = readField(delta, nextOffset, COMMAND_TERMINATORS);
  }
  if (command.terminator !== ';' || remainingBytes > 0) {
    throw new PatchError(`The commands do not add up to the declared ${targetBytes} bytes`);
  }
}
