import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { OptionRow } from '../../../components/OptionSheet.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { Sheet } from '../../../components/Sheet.js';
import { SPACING } from '../../../constants/layout.js';
import { formatDilution } from '../../../domain/holdover/formatHoldover.js';
import { DILUTIONS, FLUID_TYPES } from '../../../domain/holdover/inputs.js';
import { describeFluid, RAMP_TEST_LABELS, SURFACE_LABELS } from '../conditionTexts.js';
import { formatFluidType } from '../holdoverTexts.js';
import { BrandOptions } from './BrandOptions.js';
import { OptionSection } from './OptionSection.js';

const TYPE_OPTIONS = FLUID_TYPES.map((value) => ({ value, label: formatFluidType(value) }));
const DILUTION_OPTIONS = DILUTIONS.map((value) => ({ value, label: formatDilution(value) }));
const RAMP_TEST_OPTIONS = Object.entries(RAMP_TEST_LABELS).map(([value, label]) => ({
  value,
  label,
}));
const SURFACE_HINTS = {
  composite: 'The shorter times',
  aluminum: 'Critical surfaces mainly of aluminium',
};

const pickFluid = ({ fluidType, fluidId, dilution, surface, rampTestSpeed }) => ({
  fluidType,
  fluidId,
  dilution,
  surface,
  rampTestSpeed,
});

export const FluidTypeControl = ({ value, onChange }) => (
  <SegmentedControl label="Fluid type" options={TYPE_OPTIONS} value={value} onChange={onChange} />
);

/** Edits a draft, so that a running timer never meets a fluid that is half selected. */
export function FluidSheet({ inputs, onSubmit, onClose }) {
  const [draft, setDraft] = useState(pickFluid(inputs));
  // The sheet keeps its full height, so the types and the search field stay in position.
  const { height: minHeight } = useWindowDimensions();
  const isComplete = (fluid) => describeFluid({ ...inputs, ...fluid }) !== null;

  function handleChangeType(fluidType) {
    setDraft({
      ...draft,
      fluidType,
      fluidId: fluidType === inputs.fluidType ? inputs.fluidId : null,
    });
  }

  function submitFluid(changedFields) {
    const fluid = { ...draft, ...changedFields };
    setDraft(fluid);
    if (!isComplete(fluid)) return;
    onSubmit(fluid);
    onClose();
  }

  const surfaceOptions = (
    <OptionSection label="Wing surface">
      {Object.entries(SURFACE_LABELS).map(([surface, label]) => (
        <OptionRow
          key={surface}
          title={label}
          subtitle={SURFACE_HINTS[surface]}
          isSelected={surface === draft.surface}
          onPress={() => submitFluid({ surface })}
        />
      ))}
    </OptionSection>
  );
  const brandOptions = (
    <>
      <SegmentedControl
        label="Dilution, fluid to water"
        options={DILUTION_OPTIONS}
        value={draft.dilution}
        onChange={(dilution) => setDraft({ ...draft, dilution })}
      />
      {draft.fluidType === 3 && (
        <>
          <SegmentedControl
            label="Ramp test"
            options={RAMP_TEST_OPTIONS}
            value={draft.rampTestSpeed}
            onChange={(rampTestSpeed) => setDraft({ ...draft, rampTestSpeed })}
          />
          <AppText variant="caption" color="textSecondary">
            Use the low speed ramp test unless the aircraft manufacturer names another.
          </AppText>
        </>
      )}
      <BrandOptions authority={inputs.authority} fluid={draft} onSelect={submitFluid} />
    </>
  );

  return (
    <Sheet
      title="Fluid and mixture"
      hasChanges={!shallowEqual(draft, pickFluid(inputs))}
      footer={<Button label="Done" disabled={!isComplete(draft)} onPress={() => submitFluid()} />}
      onClose={onClose}
    >
      <FluidTypeControl value={draft.fluidType} onChange={handleChangeType} />
      <View style={[styles.options, { minHeight }]}>
        {draft.fluidType === 1 ? surfaceOptions : brandOptions}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
});
