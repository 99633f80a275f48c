import {
  CHANGE_LABELS,
  describeChange,
  describeDocumentChange,
  PART_TITLES,
} from '../../app/revisions/changeTexts.js';
import { compareRevisions } from '../../domain/revisions/compareRevisions.js';
import { createRevision } from './createRevision.js';

const formatName = ({ aircraftType, qrhVersion, effectiveDate }) =>
  `${aircraftType} QRH ${qrhVersion} (${effectiveDate ?? 'no effective date'})`;

function formatChange(change) {
  const { heading, previousText, text, isTextNew, details } = describeChange(change);
  return [
    `  ${heading}`,
    previousText && `    - ${previousText}`,
    text && `    ${isTextNew ? '+' : ' '} ${text}`,
    ...details.map((detail) => `      ${detail}`),
  ]
    .filter(Boolean)
    .map((line) => line.replaceAll('\n', '\n      '))
    .join('\n');
}

function formatDocument(document) {
  const { type, summary, changes } = document;
  const note = describeDocumentChange(document);
  return [
    `${CHANGE_LABELS[type]}: ${summary.tab} · ${summary.title} (${summary.id})`,
    ...(note ? [`  ${note}`] : []),
    ...changes.map(formatChange),
  ].join('\n');
}

/** Resolves to the differences between two results of readPackage as text. */
export async function formatComparison(previousPackage, qrhPackage, msn = null) {
  const comparison = await compareRevisions(
    createRevision(previousPackage),
    createRevision(qrhPackage),
    msn,
  );
  const partTexts = Object.entries(PART_TITLES)
    .filter(([key]) => comparison[key].length > 0)
    .map(([key, title]) => [`Changed: ${title}`, ...comparison[key].map(formatChange)].join('\n'));
  const texts = [...partTexts, ...comparison.documents.map(formatDocument)];
  const counts = Object.keys(CHANGE_LABELS).map(
    (type) => `${comparison.documents.filter((document) => document.type === type).length} ${type}`,
  );

  return [
    `${formatName(previousPackage)} to ${formatName(qrhPackage)}, ${msn ? `MSN ${msn}` : 'all aircraft'}`,
    ...texts,
    texts.length > 0 ? `Documents: ${counts.join(', ')}` : 'No differences in content',
  ].join('\n\n');
}
