// Codes differ between airlines, so the user's `codeMeanings` come first. Type "off" is no duty.
const CODES_BY_TYPE = {
  otherStandby:
    'SBY, STBY, Standby, SBYAD, SBY-32S, SBY-BCS, HSBY, ESBY, LSBY, CSBY, CSBL, PSBL, IM, RISERVA, SB90',
  airportStandby: 'ADTY, ASBY, APSBY, APSBY-32S, APSBY-BCS, Standby (SBAO)',
  reserve: 'RES, RESX, RES10, RE, Reserve',
  ground:
    'SIM, SM, LPC, OPC, LOE, CRM, SEP, CBT, GS, OFC4, OFC8, OFFICE, Office Day, TRAINING, CORSO',
  positioning: 'DH, DHC, DHD, GRD, DH SUPERF',
  off: 'OFF, Off Day, D/O, GDO, DOWE, REST, L, O, S_OFF, ORT, LVE, ANL, VAC, V, U, Urlaub, SICK, Krank',
};

const MAX_CODE_LENGTH = 24;
const SEPTEMBER_PATTERN = /^SEP (\d\d?|\d{4})(?![\d:])/;

const LISTED_MEANINGS = Object.entries(CODES_BY_TYPE).flatMap(([type, codes]) =>
  codes.split(', ').map((code) => ({ code, type, isListed: true })),
);

export const indexCodeMeanings = (codeMeanings) =>
  new Map([...LISTED_MEANINGS, ...codeMeanings].map((meaning) => [meaning.code, meaning]));

const LISTED_MEANINGS_BY_CODE = indexCodeMeanings([]);

/** The code under which the meaning of `title` would be remembered. */
export const getFirstWord = (title) => title.split(' ', 1)[0].slice(0, MAX_CODE_LENGTH);

/** Crew systems write codes in capitals, and people rarely do. */
export const resemblesCode = (word) => /^(?=.*[A-Z])[A-Z\d][A-Z\d/_-]{0,11}$/.test(word);

/** The `{ code, type }` of the first phrase or word of `title`, or undefined. */
export function findCodeMeaning(title, meaningsByCode = LISTED_MEANINGS_BY_CODE) {
  const meaning =
    meaningsByCode.get(title.split(' ', 2).join(' ')) ?? meaningsByCode.get(getFirstWord(title));
  return meaning?.isListed && SEPTEMBER_PATTERN.test(title) ? undefined : meaning;
}
