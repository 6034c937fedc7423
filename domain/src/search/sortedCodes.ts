/** Returns the index of the last of `sortedCodes` that is at most `code`, or 0 if none is. */
export function findFloorIndex(sortedCodes: number[], code: number): number {
  let lowIndex = 0;
  let highIndex = sortedCodes.length;
  while (highIndex - lowIndex > 1) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((sortedCodes[middleIndex] as number) <= code) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

export function includesCode(sortedCodes: number[], code: number): boolean {
  return sortedCodes[findFloorIndex(sortedCodes, code)] === code;
}
