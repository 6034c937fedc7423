import { Command } from 'commander';

import { COLUMN_FIELDS } from '@forepeak/domain/check/columnChoice';
import { findLineMatches } from '@forepeak/domain/check/itemMatches';
import { checkRequisition } from '@forepeak/domain/check/report';
import { summarizeReport } from '@forepeak/domain/check/reportSummary';
import { REQUISITION_LIMITS } from '@forepeak/domain/table/limits';

import { readInputFile } from '../readInputFile';
import { openLatestCatalogue } from '../releases/latestCatalogue';
import { formatJsonReport, formatTextReport, listDiagnostics } from './checkOutput';
import { type ColumnNames, readCheckSource } from './checkSource';
import { createColumnOptionParser } from './columnOption';

interface CheckCommandOptions {
  releasesDirectory: string;
  json?: boolean;
  encoding?: string;
  column?: ColumnNames;
  sheet?: string;
}

const NEEDS_ATTENTION_EXIT_CODE = 1;

async function runCheck(filePath: string, options: CheckCommandOptions): Promise<void> {
  const bytes = await readInputFile(filePath, REQUISITION_LIMITS);
  const source = readCheckSource(bytes, options);
  const catalogue = await openLatestCatalogue(options.releasesDirectory);
  try {
    const report = await checkRequisition(source, catalogue);
    for (const diagnostic of listDiagnostics(report, options.json ?? false)) {
      console.error(diagnostic);
    }
    console.log(
      options.json
        ? formatJsonReport(report)
        : formatTextReport(report, await findLineMatches(report.lines, catalogue)),
    );
    if (summarizeReport(report).needsAttention) process.exitCode = NEEDS_ATTENTION_EXIT_CODE;
  } finally {
    await catalogue.close();
  }
}

export function createCheckCommand(): Command {
  return new Command('check')
    .description("check a requisition's codes, units and quantities against the latest release")
    .argument('<file>', 'a spreadsheet, a CSV or TSV file, or a text file with one item a line')
    .requiredOption('--releases-directory <directory>', 'the directory that holds the releases')
    .option('--json', 'print the lines as JSON')
    .option(
      '--column <field=column>',
      'the heading or letter of a column; repeatable',
      createColumnOptionParser(COLUMN_FIELDS),
    )
    .option('--sheet <name>', 'the only sheet to read')
    .option('--encoding <name>', 'the encoding of a text file, such as windows-1252', 'UTF-8')
    .addHelpText(
      'after',
      '\nExit code: 0 if all lines are fine, 1 if some need attention, 2 if the file is unreadable.',
    )
    .action(runCheck);
}
