import type { ReactNode } from 'react';

import { getExcerpt, splitHighlightedText } from '@forepeak/domain/search/highlight';

import { HighlightedText } from '@app/components/HighlightedText/HighlightedText';

interface MatchExcerptProps {
  name: string;
  description?: string;
  terms?: string[];
}

/** Explains a match: the part of `description` that has the `terms` that `name` lacks. */
export function MatchExcerpt({ name, description, terms }: MatchExcerptProps): ReactNode {
  if (!description || !terms) return null;
  const missingTerms = terms.filter(
    term => !splitHighlightedText(name, [term]).some(({ isMatch }) => isMatch),
  );
  return (
    <HighlightedText
      variant="subhead"
      color="secondaryText"
      text={getExcerpt(description, missingTerms)}
      terms={terms}
    />
  );
}
