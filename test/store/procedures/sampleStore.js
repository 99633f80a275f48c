import { listItems } from '../../../domain/checklist/documentItems.js';
import { joinSpans } from '../../../domain/qrh/documentContent.js';
import { toggleAction } from '../../../store/checklist/checklistThunks.js';
import { selectProgress } from '../../../store/checklist/progressSelectors.js';
import { selectHandbookKey } from '../../../store/handbook/handbookApi.js';
import { appClosed } from '../../../store/lifecycleActions.js';
import { flushState } from '../../../store/persistence/persistenceThunks.js';
import { loadDocumentById } from '../../../store/procedures/procedureApi.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { launchStore } from '../../support/launchStore.js';
import { runWithTimers } from '../../support/runWithTimers.js';
import { seedHandbook } from '../../support/seedHandbook.js';

const LOAD_DURATION_MS = 1000;

export const waitForLoads = () => jest.advanceTimersByTimeAsync(LOAD_DURATION_MS);

/** Resolves to the app's store with the sample handbook, and actions on its documents. */
export async function launchSampleStore() {
  const services = createFakeServices();
  services.notificationGateway.permission = 'granted';
  await seedHandbook(services);
  let store = await runWithTimers(launchStore(services));
  await waitForLoads();

  const loadDocument = (id) =>
    runWithTimers(store.dispatch(loadDocumentById(selectHandbookKey(store.getState()), id)));

  return {
    services,
    loadDocument,
    dispatch: (action) => store.dispatch(action),
    getState: () => store.getState(),

    async getProgress(documentId) {
      const document = await loadDocument(documentId);
      return selectProgress(store.getState(), document);
    },

    /** Toggles each action of the document whose challenge starts with `challengeText`. */
    async toggleActions(documentId, challengeText = '') {
      const document = await loadDocument(documentId);
      listItems(document.blocks)
        .filter(({ challenge }) => challenge && joinSpans(challenge).startsWith(challengeText))
        .forEach((action) => store.dispatch(toggleAction(document, action)));
      await waitForLoads();
    },

    /** Resolves before the started documents have been read. */
    async restartStore() {
      await runWithTimers(store.dispatch(flushState()));
      store.dispatch(appClosed());
      store = await runWithTimers(launchStore(services));
    },
  };
}
