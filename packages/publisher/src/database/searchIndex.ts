import type Database from 'better-sqlite3';

import type { Item } from '@forepeak/domain/catalogue/types';
import { getDocumentTerms } from '@forepeak/domain/search/documentTerms';
import {
  DESCRIPTION_MARKER,
  getLetterMask,
  isNameWord,
  MAX_RARE_POSTING_COUNT,
  PREFIX_MARKER,
} from '@forepeak/domain/search/indexFormat';
import { getLocalNameTerms } from '@forepeak/domain/search/localNameTerms';

/** A common prefix with more completions is indexed as a term. A lower value trades size for speed. */
const MAX_COMPLETION_COUNT = 48;

interface TermEntry {
  term: string;
  itemCount: number;
  /** The term and its indexed prefixes, separated by spaces. */
  indexText: string;
  /** For a description term, the same term in names. */
  nameEntry?: TermEntry;
}

interface IndexDocument {
  code: string;
  nameEntries: TermEntry[];
  /** Items with the same description share one array. */
  descriptionEntries: TermEntry[];
}

/** A local name is indexed as a part of the name, so one query can mix both languages. */
function getNameTerms({ name, localName }: Item): string[] {
  const terms = getDocumentTerms(name);
  return localName ? [...new Set([...terms, ...getLocalNameTerms(localName)])] : terms;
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

  const documents = items.map(item => {
    const { code, description } = item;
    const nameEntries = getNameTerms(item).map(getEntry);
    const descriptionEntries =
      entriesByDescription.get(description) ??
      getDocumentTerms(description).map(term => getEntry(DESCRIPTION_MARKER + term));
    entriesByDescription.set(description, descriptionEntries);
    for (const entry of nameEntries) entry.itemCount++;
    for (const entry of descriptionEntries) entry.itemCount++;
    return { code, nameEntries, descriptionEntries };
  });
  for (const [term, nameEntry] of entriesByTerm) {
    const descriptionEntry = entriesByTerm.get(DESCRIPTION_MARKER + term);
    if (descriptionEntry) descriptionEntry.nameEntry = nameEntry;
  }
  return { documents, entries: [...entriesByTerm.values()] };
}

function groupByPrefix(entries: TermEntry[]): Map<string, TermEntry[]> {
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
  return completionsByPrefix;
}

function isCommon(entries: TermEntry[]): boolean {
  return entries.reduce((sum, entry) => sum + entry.itemCount, 0) > MAX_RARE_POSTING_COUNT;
}

/** Also adds each prefix that is indexed as a term to the `indexText` of its completions. */
function writeTerms(database: Database.Database, entries: TermEntry[]): void {
  const insertTerm = database.prepare('INSERT INTO terms VALUES (?, ?, ?)');
  const listedEntries = new Set(
    entries.filter(entry => isNameWord(entry.term) || isCommon([entry])),
  );
  for (const [prefix, completions] of groupByPrefix(entries)) {
    if (!isCommon(completions)) continue;
    if (completions.length > MAX_COMPLETION_COUNT) {
      const prefixTerm = prefix + PREFIX_MARKER;
      insertTerm.run(prefixTerm, null, null);
      for (const entry of completions) entry.indexText += ` ${prefixTerm}`;
    } else {
      for (const entry of completions) listedEntries.add(entry);
    }
  }
  for (const { term, itemCount } of listedEntries) {
    insertTerm.run(term, itemCount, getLetterMask(term));
  }
}

function writeDocuments(database: Database.Database, documents: IndexDocument[]): void {
  const insertDocument = database.prepare(
    'INSERT INTO item_search (rowid, item_terms) VALUES (?, ?)',
  );
  for (const { code, nameEntries, descriptionEntries } of documents) {
    // A description term that the name has too would change no result.
    const additionalEntries = descriptionEntries.filter(
      ({ nameEntry }) => !nameEntry || !nameEntries.includes(nameEntry),
    );
    const indexTexts = nameEntries.concat(additionalEntries).map(entry => entry.indexText);
    insertDocument.run(BigInt(code), indexTexts.join(' '));
  }
  database.exec("INSERT INTO item_search (item_search) VALUES ('optimize')");
}

/** Fills the tables `terms` and `item_search`. */
export function writeSearchIndex(database: Database.Database, items: Item[]): void {
  const { documents, entries } = tokenizeItems(items);
  writeTerms(database, entries);
  writeDocuments(database, documents);
}
