import { formatCount } from '../../domain/text/formatNumber.js';

export const PAIRING_NOTICES = {
  paired: ({ peerName }) => ({ message: `Paired with ${peerName}` }),
  peerForgotten: ({ peerName }) => ({ message: `${peerName} forgotten` }),
  peerSecretMissing: ({ peerName }) => ({
    tone: 'caution',
    message: `Sync is off. Pair with ${peerName} again.`,
  }),
  checksResetByPeer: ({ peerName, clearedCount }) => ({
    message: `A reset on ${peerName} cleared ${formatCount(clearedCount, 'check')}`,
  }),
  clockSetBack: () => ({
    tone: 'caution',
    message: 'The clock was set back, so the checklists were reset',
  }),
};
