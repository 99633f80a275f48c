import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { LoadingView } from '../../components/LoadingView.js';
import { CentredColumn } from '../../components/ScreenBody.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { StatusView } from '../../components/StatusView.js';
import { SPACING } from '../../constants/layout.js';
import { isSameMsn } from '../../domain/qrh/applicability.js';
import { useGetFleetQuery } from '../../store/handbook/handbookApi.js';
import { selectActivePackage, selectSelectedAircraft } from '../../store/packages/packagesSlice.js';
import { useGetRevisionChangesQuery } from '../../store/revisions/revisionApi.js';
import { ChangeList } from './ChangeList.js';

/** Returns the selected MSN if `qrhPackage` has it, else null, and undefined until that is known. */
function useComparedMsn({ id, aircraftType }) {
  const isTypeInUse = useSelector(selectActivePackage)?.aircraftType === aircraftType;
  const aircraft = useSelector(selectSelectedAircraft);
  const { currentData: fleet, isError } = useGetFleetQuery(id);
  if (!isTypeInUse || isError) return null;
  if (!fleet) return undefined;
  return fleet.some(({ msn }) => isSameMsn(msn, aircraft.msn)) ? aircraft.msn : null;
}

function ComparisonFallback({ query }) {
  if (!query.isError) return <LoadingView message="Comparing the revisions…" />;
  return (
    <StatusView
      icon="alert-circle-outline"
      tone="caution"
      title="The revisions could not be compared"
      message="A stored file could not be read."
    >
      <Button label="Try again" onPress={query.refetch} />
    </StatusView>
  );
}

/**
 * What a staged `qrhPackage` changes in `installedPackage`, or without that, what an installed one
 * has changed. Documents open only while the comparison is for the selected aircraft.
 */
export function RevisionChanges({ qrhPackage, installedPackage, onOpenDocument }) {
  const selectedMsn = useComparedMsn(qrhPackage);
  const [isWholeFleet, setIsWholeFleet] = useState(false);
  const msn = isWholeFleet ? null : selectedMsn;
  const query = useGetRevisionChangesQuery(
    { qrhPackage, installedPackage, msn },
    { skip: msn === undefined },
  );
  const scopeOptions = [
    { value: false, label: `MSN ${selectedMsn}` },
    { value: true, label: 'All aircraft' },
  ];

  return (
    <CentredColumn>
      {Boolean(selectedMsn) && (
        <View style={styles.scope}>
          <SegmentedControl
            label="Compare for"
            options={scopeOptions}
            value={isWholeFleet}
            onChange={setIsWholeFleet}
          />
        </View>
      )}
      {query.currentData ? (
        <ChangeList
          key={msn}
          comparison={query.currentData}
          scopeText={msn ? `MSN\u00A0${msn}` : 'this type'}
          onOpenDocument={msn ? onOpenDocument : undefined}
        />
      ) : (
        <ComparisonFallback query={query} />
      )}
    </CentredColumn>
  );
}

const styles = StyleSheet.create({
  scope: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
