import { Command } from 'commander';

import { ITEM_FIELDS } from '@forepeak/domain/table/itemList';

import { MAX_REMOVED_PERCENT } from '../items/removals';
import { assertRemovalsAllowed, planRelease, type ReleaseReport } from '../planRelease';
import { publishCatalogue } from '../publishCatalogue';
import type { PublishOptions, PublishProgress } from '../publishOptions';
import { createColumnOptionParser } from './columnOption';
import { listChangeLines, listWarningLines } from './publishReport';
import { listDryRunSummaryLines, listSummaryLines } from './publishSummary';

const IMAGE_PROGRESS_STEP_COUNT = 10;

const STAGE_MESSAGES = {
  reading: 'Reading the item list',
  building: 'Building the database',
  writing: 'Writing the release',
};

type Columns = PublishOptions['columns'];

interface PublishCommandOptions extends Omit<
  PublishOptions,
  'itemsFile' | 'columns' | 'notice' | 'formFile'
> {
  column?: Columns;
  /** Commander gives false for `--no-notice` and `--no-form`. */
  notice?: string | false;
  form?: string | false;
  dryRun?: boolean;
}

function printProgress(progress: PublishProgress): void {
  if (progress.stage !== 'images') return console.error(STAGE_MESSAGES[progress.stage]);

  const { completedCount, totalCount } = progress;
  const stepSize = Math.ceil(totalCount / IMAGE_PROGRESS_STEP_COUNT);
  if (completedCount % stepSize === 0 || completedCount === totalCount) {
    console.error(`Preparing images: ${completedCount} of ${totalCount}`);
  }
}

/** The changes are first, so that a long list does not scroll the rest out of view. */
function printReport(report: ReleaseReport, summaryLines: string[]): void {
  const changeLines = listChangeLines(report);
  if (changeLines.length > 0) console.log(changeLines.join('\n'));
  const warningLines = listWarningLines(report);
  if (warningLines.length > 0) console.error(warningLines.join('\n'));
  console.log(summaryLines.join('\n'));
}

async function runPublish(itemsFile: string, commandOptions: PublishCommandOptions): Promise<void> {
  const { column: columns, notice, form, dryRun, ...otherOptions } = commandOptions;
  const options: PublishOptions = {
    ...otherOptions,
    itemsFile,
    columns,
    notice: notice === false ? null : notice,
    formFile: form === false ? null : form,
    onProgress: printProgress,
  };

  if (dryRun) {
    const { report } = await planRelease(options);
    printReport(report, listDryRunSummaryLines(report));
    assertRemovalsAllowed(report, options);
  } else {
    const result = await publishCatalogue(options);
    printReport(result, listSummaryLines(result, options.releasesDirectory));
  }
}

export function createPublishCommand(): Command {
  return new Command('publish')
    .description('build a release from an item list and make it the latest')
    .argument('<items-file>', 'a spreadsheet, CSV or TSV file with code, name and unit columns')
    .requiredOption('--version <version>', 'the version that the app shows, such as 2027.1')
    .requiredOption('--releases-directory <directory>', 'the directory that the backend serves')
    .option('--images-directory <directory>', 'the directory of the files in the image column')
    .option(
      '--notice <text>',
      'a notice for Home and exports; by default, that of the previous release',
    )
    .option('--no-notice', 'remove the notice of the previous release')
    .option(
      '--form <file>',
      'the company form for exports; by default, that of the previous release',
    )
    .option('--no-form', 'remove the form of the previous release')
    .option(
      '--column <field=header>',
      'the header of a column; repeatable',
      createColumnOptionParser(ITEM_FIELDS),
    )
    .option('--encoding <name>', 'the encoding of a text file that is not UTF-8')
    .option('--skip-invalid', 'publish the valid rows, keeping the first of each code')
    .option(
      '--allow-removals',
      `publish even if over ${MAX_REMOVED_PERCENT}% of the items, images, local names or warnings are removed`,
    )
    .option('--dry-run', 'run every check and list the changes, but write nothing')
    .action(runPublish);
}
