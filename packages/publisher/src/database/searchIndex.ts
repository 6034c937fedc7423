import type Database from 'better-sqlite3';

import type { Item } from '@forepeak/domain/catalogue/types';
import { getDocumentTerms } from '@forepeak/domain/search/documentTerms';
import {
  DESCRIPTION_MARKER,
  getLetterMask,
  PREFIX_MARKER,
} from '@forepeak/domain/search/indexFormat';

/** A prefix with more completions is indexed as a term. A lower value trades size for speed. */
const MAX_COMPLETION_COUNTS = { name: 32, description: 128 };

interface TermEntry {
  term: string;
  itemCount: number;
  /** The term and its indexed prefixes, separated by spaces. */
  indexText: string;
}

interface IndexDocument {
  code: string;
  nameEntries: TermEntry[];
  descriptionEntries: TermEntry[];
}

function tokenizeItems(items: Item[]): { documents: IndexDocument[]; entries: TermEntry[] } {
  const entriesByTerm = new Map<string, TermEntry>();
  const entriesByDescription = new Map<string, TermEntry[]>();

  function getEntry(term: string): TermEntry {
    let entry = entriesByTerm.get(term);
    if (!entry) {
      entry = { term, itemCount: 0, indexText: term };
      entriesByTerm.set(term, entry);
    }
    return entry;
  }

  const documents = items.map(({ code, name, description }) => {
    const nameEntries = getDocumentTerms(name).map(getEntry);
    const descriptionEntries =
      entriesByDescription.get(description) ??
      getDocumentTerms(description).map(term => getEntry(DESCRIPTION_MARKER + term));
    entriesByDescription.set(description, descriptionEntries);
    for (const entry of nameEntries) entry.itemCount++;
    for (const entry of descriptionEntries) entry.itemCount++;
    return { code, nameEntries, descriptionEntries };
  });
  return { documents, entries: [...entriesByTerm.values()] };
}

/** Adds each prefix with too many completions to the `indexText` of those. Returns the new terms. */
function addPrefixTerms(entries: TermEntry[]): string[] {
  const completionsByPrefix = new Map<string, TermEntry[]>();
  for (const entry of entries) {
    for (let length = 1; length <= entry.term.length; length++) {
      const prefix = entry.term.slice(0, length);
      const completions = completionsByPrefix.get(prefix);
      if (completions) completions.push(entry);
      else completionsByPrefix.set(prefix, [entry]);
    }
  }
  completionsByPrefix.delete(DESCRIPTION_MARKER);

  const prefixTerms: string[] = [];
  for (const [prefix, completions] of completionsByPrefix) {
    const field = prefix.startsWith(DESCRIPTION_MARKER) ? 'description' : 'name';
    if (completions.length <= MAX_COMPLETION_COUNTS[field]) continue;
    const prefixTerm = prefix + PREFIX_MARKER;
    prefixTerms.push(prefixTerm);
    for (const entry of completions) entry.indexText += ` ${prefixTerm}`;
  }
  return prefixTerms;
}

/** Fills the tables `terms` and `item_search`. */
export function writeSearchIndex(database: Database.Database, items: Item[]): void {
  const { documents, entries } = tokenizeItems(items);
  const prefixTerms = addPrefixTerms(entries);

  const insertTerm = database.prepare('INSERT INTO terms VALUES (?, ?, ?)');
  for (const { term, itemCount } of entries) insertTerm.run(term, itemCount, getLetterMask(term));
  for (const term of prefixTerms) insertTerm.run(term, null, null);

  const insertDocument = database.prepare(
    'INSERT INTO item_search (rowid, item_terms) VALUES (?, ?)',
  );
  for (const { code, nameEntries, descriptionEntries } of documents) {
    const indexTexts = [...nameEntries, ...descriptionEntries].map(entry => entry.indexText);
    insertDocument.run(BigInt(code), indexTexts.join(' '));
  }
  database.exec("INSERT INTO item_search (item_search) VALUES ('optimize')");
}
