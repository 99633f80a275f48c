import { formatCrewWork } from '../../components/sync/syncTexts.js';

export const CHECKLIST_NOTICES = {
  cgNeeded: () => ({ tone: 'caution', message: 'Enter a CG within the table first.' }),
  checksReset: (work) => ({ message: `Cleared ${formatCrewWork(work)}` }),
  checksResetByPeer: ({ peerName, ...work }) => ({
    message: `A reset on ${peerName} cleared ${formatCrewWork(work)}`,
  }),
};
