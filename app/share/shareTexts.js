export const SHARE_TEXTS = {
  duty: {
    title: 'Share duty',
    emptyMessage: 'To send, first open a flight duty or plan crew rest.',
    searchHint: 'Tap Share in FTL on the other device.',
  },
  holdover: {
    title: 'Share holdover',
    emptyMessage: 'To send, first select the fluid, temperature and weather.',
    searchHint:
      'On the other device, tap Share in HOT or open No-ICE. HOT needs the holdover add-on there too.',
  },
};

const INCOMPATIBILITY_TEXTS = {
  remoteOutdated: 'Update required on the other device',
  localOutdated: 'Update required on this device',
  differentSeasons: 'The holdover tables are from different winters. Update both apps.',
};

/** Why a share from this device was not delivered in full. */
export const DELIVERY_TEXTS = {
  ...INCOMPATIBILITY_TEXTS,
  busy: 'The other device has not answered the last share yet.',
  connectionLost: 'The connection was lost. Move closer and try again.',
  deliveredPartly: 'Select the fluid and weather on the other device.',
  locked: 'The other device needs the holdover add-on.',
  notReceiving: 'Share is no longer open on the other device.',
  refused: 'The other device could not use these entries. Check them and try again.',
  shortenedTimer: 'Earlier weather shortened this timer. That app would show a longer time.',
};

/** Why this device refused a share. */
export const REFUSAL_TEXTS = {
  ...INCOMPATIBILITY_TEXTS,
  invalidValues: 'It had a missing or impossible value. Ask the sender to check it.',
  unreadable: 'It could not be read. Ask the sender to try again.',
};

export function formatOfferTitle(kind, offer) {
  if (kind === 'holdover') return `Holdover from ${offer.senderName}`;
  return `${offer.duty ? 'Duty' : 'Crew rest'} from ${offer.senderName}`;
}
