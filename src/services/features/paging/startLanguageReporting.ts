import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { createRetryingTask } from '../../infrastructure/socket/retryingTask';

/** Keeps the language of the server's texts and calls equal to the app's, also after a restore of the server. */
export function startLanguageReporting(
  context: Pick<
    SessionContext,
    'api' | 'changeTracker' | 'getLanguage' | 'scheduler' | 'socket'
  >,
): void {
  const { api, changeTracker, getLanguage, scheduler, socket } = context;
  let serverLanguage: string | null = null;

  const reportLanguage = createRetryingTask(context, async () => {
    const language = getLanguage();
    if (socket.isConnected() && language !== serverLanguage) {
      // The request can be applied without its response arriving.
      serverLanguage = null;
      await api.callRoute('setLanguage', { language });
      serverLanguage = language;
    }
  });
  const scheduleReport = () => scheduler.runInBackground(reportLanguage);

  socket.onFrame(['ready'], ({ language = 'en' }) => {
    serverLanguage = language;
    scheduleReport();
  });
  scheduler.addCleanup(changeTracker.watchValue(getLanguage, scheduleReport));
}
