import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { OptionRow } from '../../../components/OptionSheet.js';
import { SearchField } from '../../../components/SearchField.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { Sheet } from '../../../components/Sheet.js';
import { SPACING } from '../../../constants/layout.js';
import { formatDilution, formatFluidType } from '../../../domain/holdover/formatHoldover.js';
import { groupFluids } from '../../../domain/holdover/groupFluids.js';
import { DILUTIONS } from '../../../domain/holdover/inputs.js';
import { selectRecentFluidIds } from '../../../store/holdover/holdoverSlice.js';
import { OptionSection } from './OptionSection.js';

const DILUTION_OPTIONS = DILUTIONS.map((value) => ({ value, label: formatDilution(value) }));

export function FluidSheet({ guidelines, inputs, onChange, onClose }) {
  const recentFluidIds = useSelector(selectRecentFluidIds);
  const [searchText, setSearchText] = useState('');
  const { recentFluids, otherFluids } = groupFluids(guidelines, {
    fluidType: inputs.fluidType,
    recentFluidIds,
    searchText,
  });
  const { height: windowHeight } = useWindowDimensions();
  // The sheet keeps its full height, so the search field and first match stay in position.
  const searchStyle = searchText !== '' && { minHeight: windowHeight };

  function handleSelect({ fluidType, id }) {
    onChange({ fluidType, fluidId: id });
    onClose();
  }

  const renderFluid = (fluid) => (
    <OptionRow
      key={fluid.id ?? fluid.fluidType}
      title={fluid.name}
      subtitle={`${formatFluidType(fluid.fluidType)} · ${fluid.manufacturer}`}
      isSelected={fluid.id === inputs.fluidId && fluid.fluidType === inputs.fluidType}
      onPress={() => handleSelect(fluid)}
    />
  );

  return (
    <Sheet title="Fluid and dilution" onClose={onClose}>
      <SegmentedControl
        label="Dilution, fluid to water"
        options={DILUTION_OPTIONS}
        value={inputs.dilution}
        onChange={(dilution) => onChange({ dilution })}
      />
      <SearchField placeholder="Search fluids" value={searchText} onChangeText={setSearchText} />
      <View style={[styles.results, searchStyle]}>
        {recentFluids.length > 0 && (
          <OptionSection label="Recent">{recentFluids.map(renderFluid)}</OptionSection>
        )}
        {otherFluids.length > 0 && (
          <OptionSection label="Fluids">{otherFluids.map(renderFluid)}</OptionSection>
        )}
        {recentFluids.length + otherFluids.length === 0 && (
          <Banner
            tone="neutral"
            icon="search"
            title="No listed fluid matches"
            message="Check the name with the de-icing crew. The tables cover listed fluids only."
            actions={[{ label: 'Show all', onPress: () => setSearchText('') }]}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  results: { gap: SPACING.md },
});
