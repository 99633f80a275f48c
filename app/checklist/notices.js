import { formatCrewWork } from '../../components/sync/syncTexts.js';

export const CHECKLIST_NOTICES = {
  cgNeeded: ({ cgProblem }) => ({
    tone: 'caution',
    message:
      cgProblem === 'differs' ? 'Both CGs must agree first.' : 'Enter a CG within the table first.',
  }),
  deferredItemsRemoved: ({ conditionText }) => ({ message: `Does not apply: ${conditionText}` }),
  stepTimerStopped: () => ({ message: 'Timer stopped' }),
  checksReset: (work) => ({ message: `Cleared ${formatCrewWork(work)}` }),
  checksResetByPeer: ({ peerName, title, ...work }) => ({
    tone: title && 'caution',
    message: `A reset on ${peerName} cleared ${title ?? formatCrewWork(work)}`,
  }),
  answerChangedByPeer: ({ peerName, title }) => ({
    tone: 'caution',
    message: `${peerName} changed a Yes to No in ${title}`,
  }),
};
