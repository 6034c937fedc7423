import type { Substitution } from '../catalogue/types';

/** One way in which an item can satisfy a clause. */
export interface Alternative {
  /** Exact index terms. An item must have all of them. */
  terms: string[];
  /** 1 for the typed text, and less for an inferred term. */
  weight: number;
  /** The index has no word positions, so a size of several terms is confirmed in the name. */
  namePattern?: RegExp;
  /** Set if the user is told about this alternative. */
  substitution?: Substitution;
}

/** One word or size of a fuzzy query. An item scores the best alternative that it has. */
export interface Clause {
  /** In `red mop with handle 2m`, `mop` names the product, and `red` and `handle` qualify it. */
  kind: 'product' | 'qualifier' | 'size';
  alternatives: Alternative[];
  weight: number;
}

const MIN_EQUIVALENT_WEIGHT = 0.7;

/** Returns whether `alternative` means the same as the typed text, rather than resembling it. */
export function isEquivalent(alternative: Alternative): boolean {
  return alternative.weight >= MIN_EQUIVALENT_WEIGHT;
}

export function createAlternatives(terms: string[], weight: number): Alternative[] {
  return terms.map(term => ({ terms: [term], weight }));
}

export function listClauseTerms(clauses: Clause[]): string[] {
  return clauses.flatMap(clause => clause.alternatives).flatMap(alternative => alternative.terms);
}
