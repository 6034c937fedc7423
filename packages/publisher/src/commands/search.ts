import { createInterface } from 'node:readline';

import { Command } from 'commander';

import type { BestMatch, CatalogueDb, ItemSummary } from '@forepeak/domain/catalogue/types';
import { MAX_MATCH_COUNT, MAX_QUERY_LENGTH } from '@forepeak/domain/search/limits';

import { openLatestCatalogue } from '../releases/latestCatalogue';

interface SearchCommandOptions {
  releasesDirectory: string;
  json?: boolean;
}

function formatItem({ code, unit, name }: ItemSummary): string {
  return `${code}  ${unit.padEnd(4)}  ${name}`;
}

function formatBestMatch(match: BestMatch): string {
  return formatItem(match) + (match.isCloseMatch ? ' (close match)' : '');
}

async function printResults(catalogue: CatalogueDb, query: string, isJson: boolean): Promise<void> {
  if (query.length > MAX_QUERY_LENGTH) {
    console.error(
      `The query has ${query.length} characters; searching the first ${MAX_QUERY_LENGTH}.`,
    );
  }
  const { bestMatches, matches, isTruncated, closeMatches } = await catalogue.searchItems(query);
  const { items, substitutions } = closeMatches;
  if (isJson) {
    console.log(
      JSON.stringify({
        query,
        bestMatches: bestMatches.map(item => item.code),
        matches: matches.map(item => item.code),
        fuzzyMatches: items.map(item => item.code),
      }),
    );
    return;
  }

  const heading = matches.length > 0 ? `Matches for "${query}":` : `No matches for "${query}".`;
  const lines =
    bestMatches.length > 0 ? ['Best matches:', ...bestMatches.map(formatBestMatch)] : [];
  lines.push(heading, ...matches.map(formatItem));
  if (isTruncated) lines.push(`Showing the first ${MAX_MATCH_COUNT}. Refine the search.`);
  if (items.length > 0) {
    const notes = substitutions.map(
      ({ typedText, searchedText }) => `"${searchedText}" for "${typedText}"`,
    );
    const note = notes.length > 0 ? ` (searched ${notes.join(', ')})` : '';
    lines.push(`Close matches${note}:`, ...items.map(formatItem));
  }
  console.log(lines.join('\n'));
}

async function runSearch(query: string | undefined, options: SearchCommandOptions): Promise<void> {
  const catalogue = await openLatestCatalogue(options.releasesDirectory);
  try {
    const queries =
      query === undefined
        ? createInterface({ input: process.stdin, crlfDelay: Infinity })
        : [query];
    for await (const line of queries) await printResults(catalogue, line, options.json ?? false);
  } finally {
    await catalogue.close();
  }
}

export function createSearchCommand(): Command {
  return new Command('search')
    .description("run the app's search on the latest release")
    .argument(
      '[query]',
      'a code or words; if omitted, one query a line is read from standard input',
    )
    .requiredOption('--releases-directory <directory>', 'the directory that holds the releases')
    .option('--json', 'print one line of JSON for each query')
    .action(runSearch);
}
