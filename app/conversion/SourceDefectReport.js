import { DefectReport } from '../packages/DefectReport.js';
import { describeSourceDefect } from './sourceDefectTexts.js';

export function SourceDefectReport({ failure }) {
  return <DefectReport failure={failure} describe={describeSourceDefect} />;
}
