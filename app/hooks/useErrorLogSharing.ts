import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { logError, readErrorLog } from '@app/log/errorLog';
import { useServices } from '@app/services/ServicesContext';

import { useTapGuard } from './useTapGuard';

/** Returns the function that opens the share sheet with the log. Nothing else sends it. */
export function useErrorLogSharing(): () => void {
  const { config, fileSystem, shareSheet } = useServices();
  const showSnackbar = useSnackbar();
  const { guardTap } = useTapGuard();

  async function shareErrorLog(): Promise<void> {
    try {
      const logText = await readErrorLog();
      if (logText === '') return showSnackbar({ text: 'No errors have been recorded' });
      const filePath = `${fileSystem.cacheDirectory}/Forepeak_error_log.txt`;
      await fileSystem.writeText(filePath, `Forepeak ${config.appVersion}\n\n${logText}`);
      await shareSheet.shareFile({ filePath, mimeType: 'text/plain' });
    } catch (error) {
      logError('shareErrorLog', error);
      showSnackbar({ text: 'The log could not be shared. Try again.' });
    }
  }

  return () => guardTap(shareErrorLog);
}
