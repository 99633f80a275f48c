export const PAIRING_NOTICES = {
  paired: ({ peerName }) => ({ message: `Paired with ${peerName}` }),
  peerForgotten: ({ peerName }) => ({ message: `${peerName} forgotten` }),
  peerSecretMissing: ({ peerName }) => ({
    tone: 'caution',
    message: `Sync is off. Pair with ${peerName} again.`,
  }),
  clockSetBack: () => ({
    tone: 'caution',
    message: 'The clock was set back, so the checklists were reset',
  }),
};
