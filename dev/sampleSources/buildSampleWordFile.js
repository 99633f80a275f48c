import {
  buildWordFile,
  formatHeading,
  formatRun,
  formatTable,
} from '../../test/support/buildWordFile.js';

const LINE_LENGTH = 60;
const CHANGE_ATTRIBUTES = 'w:author="Flight Operations"';

const formatStep = (challenge, response) =>
  challenge.padEnd(LINE_LENGTH - response.length, '.') + response;

const TRACKED_STEP = `${formatRun(formatStep('Autobrake', ''))}
<w:del w:id="1" ${CHANGE_ATTRIBUTES}><w:r><w:delText>LOW</w:delText></w:r></w:del>
<w:ins w:id="2" ${CHANGE_ATTRIBUTES}>${formatRun('MEDIUM')}</w:ins>`;

/** Fictional checklists as an operator might type them, with three lines that need a decision. */
export const buildSampleWordFile = () =>
  buildWordFile([
    formatHeading('Before start'),
    formatStep('Parking brake', 'SET'),
    formatStep('Fuel quantity', '____ KG'),
    'Packs - APU bleed - AS RQRD',
    formatStep('Beacon', 'ON'),
    formatHeading('Approach'),
    formatTable([
      ['PF', 'Arrival briefing', 'COMPLETE'],
      ['BOTH', 'Minimums', 'SET'],
      ['PM', 'Seat belt signs', 'ON'],
    ]),
    TRACKED_STEP,
    formatHeading('Engine fire'),
    formatStep('Thrust lever', 'IDLE'),
    formatStep('Engine master', 'OFF'),
    formatStep('Agent 1', 'DISCHARGE'),
    'If the warning is still on:',
    formatStep('Agent 2', 'DISCHARGE'),
    formatStep('ATC', 'MAYDAY'),
    'CAUTION: Do not restart the engine.',
    formatHeading('Evacuation'),
    formatStep('Aircraft', 'STOP'),
    formatStep('Engine masters', 'OFF'),
    formatStep('Evacuation', 'ORDER'),
    formatHeading('About this sample'),
    'The CX-100 does not exist. This file is fictional and not for flight.',
  ]);
