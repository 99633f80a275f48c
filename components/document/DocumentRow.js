import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout.js';
import { isChecklist, isProcedure } from '../../domain/checklist/documentItems.js';
import { CardSegment } from '../CardSegment.js';
import { SectionLabel } from '../SectionLabel.js';
import { BlockRow } from './BlockRow.js';
import { BulletinRow } from './BulletinRow.js';
import { SectionFooter } from './checklist/SectionFooter.js';
import { SectionHeader } from './checklist/SectionHeader.js';
import { EndMarker } from './EndMarker.js';
import { ProcedureFooter } from './ProcedureFooter.js';
import { ProcedureHeader, UntitledHeader } from './ProcedureHeader.js';
import { RevisionBar } from './RevisionBar.js';

const END_LABELS = { OPS: 'End of data', OEB: 'End of bulletin' };

function Footer({ row: { document, nextDocument }, onContinue }) {
  if (isChecklist(document)) {
    return (
      <SectionFooter document={document} nextDocument={nextDocument} onContinue={onContinue} />
    );
  }
  if (isProcedure(document)) return <ProcedureFooter document={document} />;
  return <EndMarker label={END_LABELS[document.tab] ?? 'End of procedure'} />;
}

/** Renders one row of buildListRows. The keys keep a recycled cell from inheriting state. */
export function DocumentRow({ row, hasTitle, onToggleDocument, onToggleSection, onContinue }) {
  const { key, document } = row;
  const Header = isChecklist(document) ? SectionHeader : ProcedureHeader;

  switch (row.type) {
    case 'category':
      return <SectionLabel style={styles.category}>{document.category}</SectionLabel>;
    case 'header':
      if (!hasTitle) return <UntitledHeader document={document} />;
      return (
        <Header
          key={key}
          document={document}
          isExpanded={row.isExpanded}
          onToggle={onToggleDocument && (() => onToggleDocument(document.id))}
        />
      );
    case 'bulletin':
      return (
        <CardSegment style={styles.body}>
          <BulletinRow bulletin={row.bulletin} />
        </CardSegment>
      );
    case 'footer':
      return (
        <CardSegment key={key} isLast style={[styles.body, styles.footer]}>
          <Footer row={row} onContinue={onContinue} />
        </CardSegment>
      );
    default:
      return (
        <CardSegment style={styles.body}>
          {row.block.isRevised && <RevisionBar />}
          <BlockRow row={row} onToggleSection={onToggleSection} />
        </CardSegment>
      );
  }
}

const styles = StyleSheet.create({
  category: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  body: { paddingHorizontal: SPACING.lg },
  footer: { marginBottom: SPACING.md, paddingBottom: SPACING.xs },
});
