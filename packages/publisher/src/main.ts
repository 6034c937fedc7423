import { Command, CommanderError } from 'commander';

import { FormError } from '@forepeak/domain/form/formError';
import { TableError } from '@forepeak/domain/table/tableError';

import { createCheckCommand } from './commands/check';
import { createPreviewFormCommand } from './commands/previewForm';
import { createPublishCommand } from './commands/publish';
import { createSearchCommand } from './commands/search';
import { PublishError } from './publishError';

/** Not 1, which `check` uses for a file whose lines need attention. */
const FAILURE_EXIT_CODE = 2;

function createProgram(): Command {
  const program = new Command('catalogue')
    .description('Publish a Forepeak catalogue, search it, and check requisitions against it.')
    .exitOverride();
  const commands = [
    createPublishCommand(),
    createPreviewFormCommand(),
    createSearchCommand(),
    createCheckCommand(),
  ];
  for (const command of commands) program.addCommand(command.copyInheritedSettings(program));
  return program;
}

/** Invalid input and failed system calls need only their message. Any other error is a bug. */
function isExpectedError(error: unknown): error is Error {
  const isSystemError = error instanceof Error && 'syscall' in error;
  return isSystemError || [PublishError, TableError, FormError].some(type => error instanceof type);
}

function reportFailure(error: unknown): void {
  if (error instanceof CommanderError) {
    // Commander has already printed the usage error or the help text.
    process.exitCode = error.exitCode === 0 ? 0 : FAILURE_EXIT_CODE;
    return;
  }
  console.error(isExpectedError(error) ? `error: ${error.message}` : error);
  process.exitCode = FAILURE_EXIT_CODE;
}

// npm runs scripts in the project root, and sets INIT_CWD to the directory where it was called.
if (process.env.INIT_CWD) process.chdir(process.env.INIT_CWD);

// A reader such as `head` closes the pipe once it has enough output.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') reportFailure(error);
});

createProgram().parseAsync().catch(reportFailure);
