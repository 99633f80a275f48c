import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { OptionSheet } from '../../../components/OptionSheet.js';
import { formatZoneCity } from '../../../domain/time/timeZones.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { selectIsHomeBaseConfirmed } from '../../../store/ftl/dutySlice.js';
import { useHomeBaseSetting } from '../entry/useHomeBaseSetting.js';

/** Asks once, because the zone preset from the device is wrong for a first duty on a layover. */
export function HomeBaseBanner() {
  const isConfirmed = useSelector(selectIsHomeBaseConfirmed);
  const { onChange, ...setting } = useHomeBaseSetting();
  const zoneSheet = useSheet();
  if (isConfirmed) return null;

  return (
    <>
      <Banner
        tone="primary"
        icon="home"
        title={`Is your home base on ${formatZoneCity(setting.value)} time?`}
        message="Over 2 hours from home, the limit depends on acclimatisation."
        actions={[
          { label: 'Yes', onPress: () => onChange(setting.value) },
          { label: 'Another zone', onPress: zoneSheet.open },
        ]}
      />
      {zoneSheet.isOpen && (
        <OptionSheet {...setting} onSelect={onChange} onClose={zoneSheet.close} />
      )}
    </>
  );
}
