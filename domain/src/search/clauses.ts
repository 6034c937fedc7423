import type { Substitution } from '../catalogue/types';

/** One way in which an item can satisfy a clause. */
export interface Alternative {
  /** Exact index terms. An item must have all of them. */
  terms: string[];
  /** 1 for the typed text, and less for an inferred term. */
  weight: number;
  /** Set if the user is told about this alternative. */
  substitution?: Substitution;
}

/** One word or size of a fuzzy query. An item scores the best alternative that it has. */
export interface Clause {
  alternatives: Alternative[];
  weight: number;
}

export function createAlternatives(terms: string[], weight: number): Alternative[] {
  return terms.map(term => ({ terms: [term], weight }));
}

export function listClauseTerms(clauses: Clause[]): string[] {
  return clauses.flatMap(clause => clause.alternatives).flatMap(alternative => alternative.terms);
}
