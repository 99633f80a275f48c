import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { OptionRow } from '../../../components/OptionSheet.js';
import { SearchField } from '../../../components/SearchField.js';
import { groupFluids } from '../../../domain/holdover/groupFluids.js';
import { loadGuidelines } from '../../../domain/holdover/guidelines.js';
import { selectRecentFluidIds } from '../../../store/holdover/holdoverSlice.js';
import { formatFluidType } from '../holdoverTexts.js';
import { OptionSection } from './OptionSection.js';

export function BrandOptions({ authority, fluid, onSelect }) {
  const recentFluidIds = useSelector(selectRecentFluidIds);
  const [searchText, setSearchText] = useState('');
  const { recentFluids, otherFluids } = groupFluids(loadGuidelines(authority), {
    fluidType: fluid.fluidType,
    recentFluidIds,
    searchText,
  });

  const renderBrand = ({ id, fluidType, name, manufacturer }) => (
    <OptionRow
      key={id ?? fluidType}
      title={name}
      subtitle={`${formatFluidType(fluidType)} · ${manufacturer}`}
      isSelected={id === fluid.fluidId && fluidType === fluid.fluidType}
      onPress={() => onSelect({ fluidType, fluidId: id })}
    />
  );

  return (
    <>
      <SearchField placeholder="Search fluids" value={searchText} onChangeText={setSearchText} />
      {recentFluids.length > 0 && (
        <OptionSection label="Recent">{recentFluids.map(renderBrand)}</OptionSection>
      )}
      {otherFluids.length > 0 && (
        <OptionSection label="Fluids">{otherFluids.map(renderBrand)}</OptionSection>
      )}
      {recentFluids.length + otherFluids.length === 0 && (
        <Banner
          tone="neutral"
          icon="search"
          title="No listed fluid matches"
          message="Check the name with the deicing crew. For Type I, select the type above: it needs no brand."
          actions={[{ label: 'Show all', onPress: () => setSearchText('') }]}
        />
      )}
    </>
  );
}
