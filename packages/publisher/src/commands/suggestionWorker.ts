import { runSuggestionTask, type SuggestionTask } from './suggestions';

process.on('message', async task => {
  process.send?.(await runSuggestionTask(task as SuggestionTask));
});
