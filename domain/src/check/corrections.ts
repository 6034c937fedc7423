import type { ItemMatches } from './itemMatches';
import { listAnswers } from './lineAnswers';
import type { CheckedLine } from './types';

/** Returns a line's proposed corrections as text, for a reader who cannot tap them. */
export function listCorrections(line: CheckedLine, matches?: ItemMatches): string[] {
  return [
    ...listAnswers(line)
      .filter(answer => answer.kind !== 'confirmItem')
      .map(({ title, detail }) => `${title} (${detail})`),
    ...(matches?.candidates ?? [])
      .slice(0, matches?.isSure ? 1 : undefined)
      .map(({ code, name, unit }) => `Close match: ${code} ${name} (${unit})`),
  ];
}
