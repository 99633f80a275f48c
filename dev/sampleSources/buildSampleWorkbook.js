import { readFileSync } from 'node:fs';
import { createRow } from '../../domain/conversion/rows.js';
import { writeWorkbook } from '../../domain/conversion/workbook/writeWorkbook.js';
import { inspectImage } from '../../domain/qrh/parsers/inspectImage.js';

const createTitle = (tab, category, text, fields) => ({
  type: 'title',
  tab,
  category,
  text,
  ...fields,
});
const createStep = (text, response, fields) => ({ type: 'step', text, response, ...fields });

function readPicture() {
  const bytes = readFileSync('dev/samplePackage/source/media/exits.png');
  return { bytes, ...inspectImage(bytes) };
}

const listRows = () => [
  createTitle('EMR', 'Emergency', 'ENGINE FIRE', { severity: 'Warning' }),
  { type: 'memory' },
  createStep('Thrust lever', 'IDLE', { level: 1, role: 'PF' }),
  createStep('Engine master', 'OFF', { level: 1, role: 'PM' }),
  createStep('Agent 1', 'DISCHARGE', { timer: '30 s' }),
  { type: 'condition', text: 'If on the ground:' },
  { type: 'text', level: 1, link: 'EVACUATION' },
  { type: 'caution', text: 'Do not restart the engine.' },
  { type: 'deferred', link: 'Approach' },
  createStep('Landing flaps', '3', { level: 1 }),
  createTitle('EMR', 'Emergency', 'EVACUATION', { emergencyButton: 'EVAC' }),
  createStep('Aircraft', 'STOP'),
  createStep('Evacuation', 'ORDER'),
  { type: 'image', text: 'Exits', image: readPicture() },
  createTitle('CKL', 'Normal', 'Takeoff trim'),
  { type: 'trimCalculator' },
  createStep('Pitch trim', 'SET'),
  createTitle('CKL', 'Normal', 'Approach'),
  createStep('Minimums', 'SET', { role: 'BOTH' }),
  createStep('Auxiliary tank', 'ISOLATE', { msns: '302' }),
  createTitle('OPS', 'Performance', 'Approach thrust'),
  { type: 'note', text: 'The CX-300 does not exist. This file is fictional and not for flight.' },
  { type: 'tableHeader', text: 'Weight | Flaps 3 | Flaps FULL' },
  { type: 'tableRow', text: '55 t | 52% | 56%' },
  { type: 'tableRow', text: '65 t | 57% | 61%' },
];

/** A fictional handbook that uses every sheet of the template. */
export const buildSampleWorkbook = () =>
  writeWorkbook({
    rows: listRows().map(createRow),
    handbook: { aircraftType: 'CX-300', qrhVersion: '2027.1' },
    fleet: [
      { msn: '301', registration: 'X-SAMX' },
      { msn: '302', registration: 'X-SAMY' },
    ],
    trim: [
      { cgPercent: '20', thsDeg: '2.0' },
      { cgPercent: '38', thsDeg: '-1.5' },
    ],
  });
