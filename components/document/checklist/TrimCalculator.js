import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SPACING } from '../../../constants/layout.js';
import { TextScaleContext } from '../../../context/TextScaleContext.js';
import { applyCgKey } from '../../../domain/checklist/cgEntry.js';
import { useCatalog } from '../../../hooks/useHandbook.js';
import { selectTrimTable } from '../../../store/checklist/checklistSelectors.js';
import { selectSelectedAircraft } from '../../../store/packages/packagesSlice.js';
import { Banner } from '../../Banner.js';
import { Keypad } from '../../Keypad.js';
import { QueryFallback } from '../QueryFallback.js';
import { CgCrossCheck } from './CgCrossCheck.js';
import { TrimResult } from './TrimResult.js';
import { useCgEntry } from './useCgEntry.js';

function CgEditor({ document, trimTable }) {
  const { entry, isUnfinished, changeEntry } = useCgEntry(document, trimTable);

  return (
    <TextScaleContext value={1}>
      <View style={styles.calculator}>
        <View style={styles.column}>
          <TrimResult trimTable={trimTable} cgEntry={entry} isUnfinished={isUnfinished} />
          <CgCrossCheck />
        </View>
        <View style={styles.column}>
          <Keypad entry={entry} onChange={changeEntry} applyKey={applyCgKey} extraKey="decimal" />
        </View>
      </View>
    </TextScaleContext>
  );
}

export function TrimCalculator({ document }) {
  const aircraft = useSelector(selectSelectedAircraft);
  const trimTable = useSelector(selectTrimTable);
  // The catalog holds the trim tables.
  const catalogQuery = useCatalog();
  if (!catalogQuery.currentData) return <QueryFallback query={catalogQuery} />;

  if (!trimTable) {
    return (
      <Banner
        title="No trim data"
        message={`This package has no trim table for MSN ${aircraft.msn}. Use the loadsheet.`}
        style={styles.banner}
      />
    );
  }

  return <CgEditor document={document} trimTable={trimTable} />;
}

const styles = StyleSheet.create({
  banner: { marginVertical: SPACING.sm },
  calculator: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    rowGap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: SPACING.sm },
});
