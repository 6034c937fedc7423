function isWithinDistance(first: string, second: string, maxDistance: number): boolean {
  if (first === second) return true;
  if (maxDistance === 0 || Math.abs(first.length - second.length) > maxDistance) return false;

  let index = 0;
  while (first[index] === second[index]) index++;
  const isTransposition = first[index] === second[index + 1] && first[index + 1] === second[index];
  const matchesAfterEdit = (firstLength: number, secondLength: number): boolean =>
    isWithinDistance(
      first.slice(index + firstLength),
      second.slice(index + secondLength),
      maxDistance - 1,
    );
  return (
    matchesAfterEdit(1, 1) ||
    matchesAfterEdit(1, 0) ||
    matchesAfterEdit(0, 1) ||
    (isTransposition && matchesAfterEdit(2, 2))
  );
}

/**
 * Returns the number of insertions, deletions, substitutions and transpositions between two words,
 * or Infinity if it exceeds `maxDistance`. The cost is exponential in `maxDistance`.
 */
export function getEditDistance(first: string, second: string, maxDistance: number): number {
  for (let distance = 0; distance <= maxDistance; distance++) {
    if (isWithinDistance(first, second, distance)) return distance;
  }
  return Infinity;
}
