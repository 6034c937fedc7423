/** Substitutes each space-separated value for the `#`: `('# mm', '6 8')` gives 6 mm and 8 mm. */
export function listSizes(template: string, values: string): string[] {
  return values.split(' ').map(value => template.replace('#', value));
}

/** Substitutes the numbers from `first` to `last`, inclusive, for the `#` in `template`. */
export function listSteps(template: string, first: number, last: number, step = 1): string[] {
  const sizeCount = Math.round((last - first) / step) + 1;
  return Array.from({ length: sizeCount }, (_, index) =>
    template.replace('#', String(Number((first + index * step).toFixed(2)))),
  );
}

/**
 * Substitutes pairs of values for the two `#` in `template`. It keeps only the pairs whose ratio of
 * second to first value is within the limits, so that no bolt is shorter than it is thick.
 */
export function listSizePairs(
  template: string,
  firstValues: string,
  secondValues: string,
  [minRatio, maxRatio]: [number, number],
): string[] {
  return firstValues.split(' ').flatMap(first =>
    secondValues
      .split(' ')
      .filter(second => {
        const ratio = Number(second) / Number(first);
        return ratio >= minRatio && ratio <= maxRatio;
      })
      .map(second => template.replace('#', first).replace('#', second)),
  );
}

/** Lists ISO 15 bearing designations of `series`. From bore code 04, the bore is 5 mm per step. */
export function listBearings(series: string, maxBoreMm: number): string[] {
  return listSteps('#', 4, maxBoreMm / 5).map(
    boreCode => `${series}${boreCode.padStart(2, '0')} (${Number(boreCode) * 5} mm bore)`,
  );
}
