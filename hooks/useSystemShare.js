import { useServices } from '../context/ServicesProvider.js';
import { useRequest } from './useRequest.js';

/** `runShare(task)` runs a task that opens the system's share sheet, and `shareText` is one. */
export function useSystemShare() {
  const { systemShare } = useServices();
  const { status, failure, runTask } = useRequest('systemShare/share');

  function runShare(task) {
    // The system rejects a second share sheet while one is open.
    if (status !== 'pending') runTask(task);
  }

  return {
    failure,
    runShare,
    shareText: (buildContent) => runShare(() => systemShare.shareText(buildContent())),
  };
}
