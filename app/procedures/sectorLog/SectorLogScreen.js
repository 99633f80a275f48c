import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { Screen } from '../../../components/Screen.js';
import { CentredColumn } from '../../../components/ScreenBody.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { StatusView } from '../../../components/StatusView.js';
import { SPACING } from '../../../constants/layout.js';
import {
  selectCurrentSector,
  selectPreviousSector,
} from '../../../store/procedures/sectorLogSlice.js';
import { SectorLog } from './SectorLog.js';

const SECTOR_OPTIONS = [
  { value: 'current', label: 'This sector' },
  { value: 'previous', label: 'Previous' },
];

export function SectorLogScreen({ navigation }) {
  const sectors = {
    current: useSelector(selectCurrentSector),
    previous: useSelector(selectPreviousSector),
  };
  const [sectorName, setSectorName] = useState(
    sectors.current?.actions.length > 0 ? 'current' : 'previous',
  );

  const sector = sectors.previous ? sectors[sectorName] : sectors.current;

  return (
    <Screen title="Sector log" subtitle={sector && `MSN ${sector.aircraft.msn} · Times in UTC`}>
      <CentredColumn>
        {sectors.previous && (
          <View style={styles.selector}>
            <SegmentedControl
              label="Sector"
              options={SECTOR_OPTIONS}
              value={sectorName}
              onChange={setSectorName}
            />
          </View>
        )}
        {sector?.actions.length > 0 ? (
          <SectorLog key={sectorName} sector={sector} />
        ) : (
          <StatusView
            icon="time-outline"
            tone="neutral"
            title="No actions yet"
            message="Each item that you check in a checklist or procedure appears here with its time."
          >
            <Button
              label="Back to the handbook"
              variant="secondary"
              onPress={() => navigation.goBack()}
            />
          </StatusView>
        )}
      </CentredColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  selector: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
