import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACING } from '../../../constants/layout.js';
import { TextScaleContext } from '../../../context/TextScaleContext.js';
import { hasTrimCalculator } from '../../../domain/checklist/calculateTrim.js';
import { useTabDocuments } from '../../../hooks/useHandbook.js';
import { selectTrimTable } from '../../../store/checklist/checklistSelectors.js';
import { enterCg } from '../../../store/checklist/checklistThunks.js';
import { selectSelectedAircraft } from '../../../store/packages/packagesSlice.js';
import { Banner } from '../../Banner.js';
import { Keypad } from '../../Keypad.js';
import { QueryFallback } from '../QueryFallback.js';
import { TrimResult } from './TrimResult.js';
import { useCgEntry } from './useCgEntry.js';

const CG_DIGIT_COUNT = 4;

function CgEditor({ sectionId, trimTable, onChangeText }) {
  const { entry, isUnfinished, onKeyPress } = useCgEntry(sectionId, trimTable);

  function handleChange({ text }) {
    onKeyPress();
    onChangeText(text);
  }

  return (
    <TextScaleContext value={1}>
      <View style={styles.calculator}>
        <View style={styles.column}>
          <TrimResult trimTable={trimTable} cgEntry={entry} isUnfinished={isUnfinished} />
        </View>
        <View style={styles.column}>
          <Keypad
            entry={entry}
            onChange={handleChange}
            maxDigitCount={CG_DIGIT_COUNT}
            extraKey="decimal"
          />
        </View>
      </View>
    </TextScaleContext>
  );
}

export function TrimCalculator({ document }) {
  const dispatch = useDispatch();
  const aircraft = useSelector(selectSelectedAircraft);
  const trimTable = useSelector(selectTrimTable);
  // This query also loads the catalog, which holds the trim tables.
  const sectionsQuery = useTabDocuments('CKL');
  if (!sectionsQuery.currentData) return <QueryFallback query={sectionsQuery} />;

  if (!trimTable) {
    return (
      <Banner
        title="No trim data"
        message={`This package has no trim table for MSN ${aircraft.msn}. Use the loadsheet.`}
        style={styles.banner}
      />
    );
  }

  const trimSectionIds = sectionsQuery.currentData.filter(hasTrimCalculator).map(({ id }) => id);
  const changeCg = (text) => dispatch(enterCg(text, trimSectionIds));
  return <CgEditor sectionId={document.id} trimTable={trimTable} onChangeText={changeCg} />;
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
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
