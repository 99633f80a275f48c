import { buildSampleZip } from '../samplePackage/buildSampleZip.js';

const EDITS_BY_PATH = {
  'manifest.xml': (text) => text.replace(/qrhVersion="[^"]+"/, 'qrhVersion="2027.2"'),
  'documents/evacuation.xml': (text) => text.replace('NOTIFY', 'NOTIFY POSITION'),
  'documents/taxi.xml': (text) => text.replace('>READY<', '>SECURE<'),
  'documents/engine-fire.xml': (text) =>
    text.replace('timerSeconds="30"', 'timerSeconds="20"').replace('30 seconds', '20 seconds'),
  'documents/speed-limits.xml': (text) => text.replace('205 kt', '200 kt'),
  // A new id makes this one removal and one addition.
  'documents/pack-overheat.xml': (text) =>
    text.replace('pack-overheat', 'pack-outlet-hot').replace('PACK OVERHEAT', 'PACK OUTLET HOT'),
};

/** Zips QRH 2027.2 of the sample package: four documents changed, one added and one removed. */
export const buildSampleRevision = () =>
  buildSampleZip({ editFile: (entryPath, text) => EDITS_BY_PATH[entryPath]?.(text) });
