/** The user's wording of each code of calculateFdp. `summary` fits below an option's name. */
export const REJECTION_TEXTS = {
  cabin_report_difference_exceeded: {
    reason: 'You report more than 1:00 before the pilots, so your own report time sets the limit.',
  },
  in_flight_rest_sector_limit: {
    reason: 'In-flight rest extends a duty of at most 3 sectors.',
  },
  in_flight_rest_too_short: {
    reason: 'Everyone needs 1:30 without a break during the flight, and each landing pilot 2:00.',
  },
  split_combination_not_allowed: {
    summary: 'Can’t combine',
    reason: 'Split duty cannot be combined with in-flight rest.',
  },
  split_requires_frm: {
    summary: 'Needs FRM',
    reason: 'In an unknown state of acclimatisation, split duty needs fatigue risk management.',
  },
  split_break_too_short: {
    summary: 'No 3:00 break',
    reason: 'Split duty needs a break of 3:00, which takes at least 3:30 between two sectors.',
  },
  split_suitable_accommodation_required: {
    summary: 'Needs a room',
    reason:
      'A break of 6:00 or more, or one that may touch the WOCL, needs your own room with a bed.',
  },
  split_after_reduced_rest: {
    summary: 'Reduced rest',
    reason: 'Split duty cannot follow a reduced rest.',
  },
  extension_combination_not_allowed: {
    summary: 'Can’t combine',
    reason: 'An extension cannot be combined with in-flight rest or split duty.',
  },
  extension_requires_acclimatisation: {
    summary: 'Not acclimatised',
    reason: 'An extension is only for crew who are acclimatised.',
  },
  extension_count_exceeded: {
    summary: '2 used in 7 days',
    reason: 'Your roster already holds 2 extensions in the 7 days up to this duty.',
  },
  extension_not_in_table: {
    summary: 'Not in the table',
    reason: 'The table has no extension for this report time and number of sectors.',
  },
  extension_wocl_sector_limit: {
    summary: 'WOCL sectors',
    reason: 'An extended duty may have 4 sectors with up to 2:00 in the WOCL, and 2 with more.',
  },
};
