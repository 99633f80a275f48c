import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { RowGroup } from '../../components/RowGroup.js';
import { ScreenBody } from '../../components/ScreenBody.js';
import { ScreenFooter } from '../../components/ScreenFooter.js';
import { SelectRow } from '../../components/SelectRow.js';
import { SPACING } from '../../constants/layout.js';
import { formatColumnName } from '../../domain/conversion/cellAddress.js';
import { listColumnSamples } from '../../domain/conversion/layout/findRanges.js';
import { PROCEDURE_COLUMNS } from '../../domain/conversion/workbook/columns.js';

const USUAL_OPTIONS = [
  { value: 'text', label: 'Challenge' },
  { value: 'response', label: 'Response' },
  { value: 'title', label: 'Checklist title' },
  { value: 'category', label: 'Category' },
  { value: 'aircraft', label: 'Aircraft type' },
  { value: 'role', label: 'Role' },
  { value: 'number', label: 'Step number' },
  { value: 'note', label: 'Note' },
  { value: 'extra', label: 'Text under the step' },
  { value: 'ignore', label: 'Leave out' },
];
const OPTIONS = [
  ...USUAL_OPTIONS,
  ...PROCEDURE_COLUMNS.filter(({ key }) => !USUAL_OPTIONS.some(({ value }) => value === key)).map(
    ({ key, title }) => ({ value: key, label: title }),
  ),
];

/** `onSubmit` receives a key for each column of `range`, or null to keep it as a table. */
export function ColumnsForm({ range, isBusy, onSubmit }) {
  const samples = useMemo(() => listColumnSamples(range), [range]);
  const [keys, setKeys] = useState(range.keys ?? range.suggestedKeys);
  const hasChallenge = keys.includes('text');

  return (
    <>
      <ScreenBody>
        <AppText color="textSecondary">
          Say what each column holds, so that every challenge gets its own response.
        </AppText>
        <RowGroup label={range.gridName || undefined}>
          {samples.map(({ columnIndex, texts }, index) => (
            <View key={columnIndex}>
              <SelectRow
                title={`Column ${formatColumnName(columnIndex)}`}
                titleWeight="medium"
                options={OPTIONS}
                value={keys[index]}
                onChange={(key) => setKeys(keys.with(index, key))}
              />
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={2}
                style={styles.samples}
              >
                {texts.join(' · ') || 'Empty'}
              </AppText>
            </View>
          ))}
        </RowGroup>
        <Button
          label="Keep as a table"
          variant="secondary"
          disabled={isBusy}
          onPress={() => onSubmit(null)}
        />
      </ScreenBody>
      <ScreenFooter>
        {!hasChallenge && <Banner message="One column must be the challenge." />}
        <Button
          label="Use these columns"
          isBusy={isBusy}
          disabled={!hasChallenge}
          onPress={() => onSubmit(keys)}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  samples: {
    marginTop: -SPACING.sm,
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'none',
  },
});
