import { StyleSheet } from 'react-native';
import { TONES } from '../../constants/colors.js';
import { SPACING } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { isProcedure } from '../../domain/checklist/documentItems.js';
import { useProgress } from '../../hooks/useProgress.js';
import { CardSegment } from '../CardSegment.js';
import { Divider } from '../Divider.js';
import { StatusPill } from '../StatusPill.js';
import { CardHeader } from './CardHeader.js';
import { DocumentProgressBar } from './checklist/DocumentProgressBar.js';
import { formatProcedureProgress } from './formatProcedureProgress.js';
import { SeverityIcon } from './SeverityIcon.js';

const MAX_LISTED_MSN_COUNT = 2;

function formatApplicability(applicableMsns) {
  if (applicableMsns.length > MAX_LISTED_MSN_COUNT) return 'MSN specific';
  return `MSN ${applicableMsns.join(', ').replaceAll('-', '–')}`;
}

function ApplicabilityPill({ document: { applicableMsns }, style }) {
  if (applicableMsns.length === 0) return null;
  return <StatusPill label={formatApplicability(applicableMsns)} style={style} />;
}

export function ProcedureHeader({ document, isExpanded, onToggle }) {
  const { colors } = useTheme();
  const { title, tab, severity } = document;
  const progress = useProgress(document);
  const tone = tab === 'EMR' ? TONES[severity] : undefined;

  return (
    <CardHeader
      title={title}
      titleColor={tone?.color}
      // On an open card, a new line would move the items under the finger.
      subtitle={progress.startedAt && !isExpanded && formatProcedureProgress(progress)}
      icon={<SeverityIcon severity={severity} />}
      status={<ApplicabilityPill document={document} />}
      divider={isProcedure(document) ? <DocumentProgressBar document={document} /> : <Divider />}
      isExpanded={isExpanded}
      onToggle={onToggle}
      style={tone && { backgroundColor: colors[tone.surface] }}
    />
  );
}

/** The top of a card whose title is in the screen's header. */
export function UntitledHeader({ document }) {
  return (
    <CardSegment isFirst style={styles.untitled}>
      <ApplicabilityPill document={document} style={styles.pill} />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  untitled: { alignItems: 'flex-start', paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  pill: { marginBottom: SPACING.xs },
});
