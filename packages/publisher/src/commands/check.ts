import { Command } from 'commander';

import { readRequisitionFile } from '@forepeak/domain/check/readRequisition';
import { checkRequisition } from '@forepeak/domain/check/report';
import { REQUISITION_LIMITS } from '@forepeak/domain/table/limits';

import { readInputFile } from '../readInputFile';
import { openLatestCatalogue } from '../releases/latestCatalogue';
import { formatJsonReport, formatTextReport, listDiagnostics } from './checkOutput';
import { findSuggestions } from './suggestions';

interface CheckCommandOptions {
  releasesDirectory: string;
  json?: boolean;
  encoding?: string;
}

const NEEDS_ATTENTION_EXIT_CODE = 1;

async function runCheck(filePath: string, options: CheckCommandOptions): Promise<void> {
  const bytes = await readInputFile(filePath, REQUISITION_LIMITS);
  const source = await readRequisitionFile(bytes, { encoding: options.encoding });
  const catalogue = await openLatestCatalogue(options.releasesDirectory);
  const report = await checkRequisition(source, catalogue).finally(() => catalogue.close());

  for (const diagnostic of listDiagnostics(report, options.json ?? false)) {
    console.error(diagnostic);
  }
  if (options.json) {
    console.log(formatJsonReport(report));
  } else {
    const descriptions = report.lines.filter(line => !line.item).map(line => line.description);
    console.log(
      formatTextReport(report, await findSuggestions(options.releasesDirectory, descriptions)),
    );
  }
  if (report.lines.some(line => line.status !== 'ok')) process.exitCode = NEEDS_ATTENTION_EXIT_CODE;
}

export function createCheckCommand(): Command {
  return new Command('check')
    .description("check a requisition's codes, units and quantities against the latest release")
    .argument('<file>', 'an .xlsx, CSV or TSV file, or a text file with one item a line')
    .requiredOption('--releases-directory <directory>', 'the directory that holds the releases')
    .option('--json', 'print the lines as JSON')
    .option('--encoding <name>', 'the encoding of a text file, such as windows-1252', 'UTF-8')
    .addHelpText(
      'after',
      '\nExit code: 0 if all lines are fine, 1 if some need attention, 2 if the file is unreadable.',
    )
    .action(runCheck);
}
