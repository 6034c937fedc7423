import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Command, InvalidArgumentError } from 'commander';

import { formatCount } from '@forepeak/domain/counts';
import { fillForm } from '@forepeak/domain/form/fillForm';
import { MAX_LINE_COUNT } from '@forepeak/domain/requisition/schema';

import { createExampleContent } from '../form/exampleContent';
import { loadForm } from '../form/loadForm';
import { PublishError } from '../publishError';

/** Enough for a second printed page. */
const DEFAULT_LINE_COUNT = 60;

interface PreviewFormOptions {
  output: string;
  lineCount: number;
}

function parseLineCount(text: string): number {
  const lineCount = Number(text);
  if (Number.isInteger(lineCount) && lineCount >= 1 && lineCount <= MAX_LINE_COUNT)
    return lineCount;
  throw new InvalidArgumentError(`Expected an integer from 1 to ${MAX_LINE_COUNT}.`);
}

async function runPreviewForm(
  formFile: string,
  { output, lineCount }: PreviewFormOptions,
): Promise<void> {
  if (path.resolve(output).toLowerCase() === path.resolve(formFile).toLowerCase()) {
    throw new PublishError(`--output would overwrite the form ${formFile}. Name another file.`);
  }
  const { form, warnings } = await loadForm(formFile);
  await writeFile(output, fillForm(form.bytes, createExampleContent(lineCount)).bytes);
  for (const warning of warnings) console.error(warning);
  console.log(`Wrote ${output} with ${formatCount(lineCount, 'example line')}.`);
}

export function createPreviewFormCommand(): Command {
  return new Command('preview-form')
    .description('validate a company form, and fill it with example lines')
    .argument('<form-file>', 'an .xlsx file with placeholders')
    .requiredOption('--output <file>', 'the .xlsx file to write')
    .option('--line-count <count>', 'the number of lines', parseLineCount, DEFAULT_LINE_COUNT)
    .action(runPreviewForm);
}
