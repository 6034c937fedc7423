import { Command, InvalidArgumentError } from 'commander';

import { ITEM_FIELDS } from '@forepeak/domain/table/itemList';

import { publishCatalogue, type PublishOptions, type PublishProgress } from '../publishCatalogue';
import { listSummaryLines, listWarningLines } from './publishReport';

const IMAGE_PROGRESS_STEP_COUNT = 10;

const STAGE_MESSAGES = {
  reading: 'Reading the item list',
  building: 'Building the database',
  writing: 'Writing the release',
};

type Columns = PublishOptions['columns'];

interface PublishCommandOptions extends Omit<PublishOptions, 'itemsFile' | 'columns'> {
  column?: Columns;
}

function parseColumnOption(text: string, columns: Columns = {}): Columns {
  const [fieldText = '', ...headerParts] = text.split('=');
  const field = ITEM_FIELDS.find(itemField => itemField === fieldText.trim().toLowerCase());
  const header = headerParts.join('=').trim();
  if (!field || header === '') {
    throw new InvalidArgumentError(
      `Expected FIELD=HEADER, where FIELD is one of ${ITEM_FIELDS.join(', ')}.`,
    );
  }
  if (field in columns) throw new InvalidArgumentError(`The field ${field} is named twice.`);
  return { ...columns, [field]: header };
}

function printProgress(progress: PublishProgress): void {
  if (progress.stage !== 'images') return console.error(STAGE_MESSAGES[progress.stage]);

  const { completedCount, totalCount } = progress;
  const stepSize = Math.ceil(totalCount / IMAGE_PROGRESS_STEP_COUNT);
  if (completedCount % stepSize === 0 || completedCount === totalCount) {
    console.error(`Preparing images: ${completedCount} of ${totalCount}`);
  }
}

async function runPublish(itemsFile: string, commandOptions: PublishCommandOptions): Promise<void> {
  const { column: columns, ...options } = commandOptions;
  const result = await publishCatalogue({
    ...options,
    itemsFile,
    columns,
    onProgress: printProgress,
  });

  const warningLines = listWarningLines(result);
  if (warningLines.length > 0) console.error(warningLines.join('\n'));
  console.log(listSummaryLines(result, options.releasesDirectory).join('\n'));
}

export function createPublishCommand(): Command {
  return new Command('publish')
    .description('build a release from an item list and make it the latest')
    .argument('<items-file>', 'an .xlsx, CSV or TSV file with code, name and unit columns')
    .requiredOption('--version <version>', 'the version that the app shows, such as 2027.1')
    .requiredOption('--releases-directory <directory>', 'the directory that the backend serves')
    .option('--images-directory <directory>', 'the directory of the files in the image column')
    .option('--notice <text>', 'a notice for Home and the footer of exported requisitions')
    .option('--column <field=header>', 'the header of a column; repeatable', parseColumnOption)
    .option('--encoding <name>', 'the encoding of a text file that is not UTF-8')
    .option('--skip-invalid', 'publish the valid rows, keeping the first of each code')
    .action(runPublish);
}
