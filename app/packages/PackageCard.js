import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { ListRow } from '../../components/ListRow.js';
import { Prompt } from '../../components/Prompt.js';
import { RevisionCaution } from '../../components/RevisionCaution.js';
import { RowGroup } from '../../components/RowGroup.js';
import { StatusPill } from '../../components/StatusPill.js';
import { SPACING } from '../../constants/layout.js';
import { formatCount } from '../../domain/text/formatNumber.js';
import { formatDate, formatUtcDateTime } from '../../domain/time/formatTime.js';
import { useSheet } from '../../hooks/useSheet.js';
import { selectActivePackageId } from '../../store/packages/packagesSlice.js';
import { removePackage } from '../../store/packages/packageThunks.js';
import { SharePackageRow } from '../conversion/ShareRows.js';

const SOURCE_LABELS = {
  zip: 'From a file',
  conversion: 'Converted on this device',
  server: 'From the airline server',
  recovered: 'Recovered without its version',
};

export function PackageCard({ qrhPackage }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { id, aircraftType, qrhVersion, effectiveDate, source, importedAt } = qrhPackage;
  const isInUse = useSelector(selectActivePackageId) === id;
  const removePrompt = useSheet();
  const effectiveText = effectiveDate
    ? ` · effective ${formatDate(Date.parse(effectiveDate))}`
    : '';

  return (
    <>
      <RowGroup>
        <View style={styles.summary}>
          <View style={styles.titleRow}>
            <AppText variant="subheading">
              {aircraftType} · QRH {qrhVersion}
            </AppText>
            {isInUse && <StatusPill label="In use" icon="checkmark" tone="success" />}
          </View>
          <AppText variant="caption" color="textSecondary">
            {formatCount(qrhPackage.documentCount, 'document')}
            {effectiveText}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {SOURCE_LABELS[source]}, {formatUtcDateTime(importedAt)}
          </AppText>
          <RevisionCaution qrhPackage={qrhPackage} style={styles.caution} />
        </View>
        <ListRow
          icon="airplane-outline"
          title="Select aircraft"
          value={qrhPackage.aircraftCount}
          valueColor="textSecondary"
          onPress={() => navigation.navigate('AircraftPicker', { packageId: id })}
        />
        {Boolean(qrhPackage.previousQrhVersion) && (
          <ListRow
            icon="git-compare-outline"
            title="What changed"
            subtitle={`Since QRH ${qrhPackage.previousQrhVersion}`}
            onPress={() => navigation.navigate('WhatChanged', { aircraftType })}
          />
        )}
        {source === 'conversion' && <SharePackageRow qrhPackage={qrhPackage} />}
        <ListRow
          icon="trash-outline"
          title="Remove from this device"
          trailing={null}
          onPress={removePrompt.open}
        />
      </RowGroup>
      {removePrompt.isOpen && (
        <Prompt
          title={`Remove the ${aircraftType} handbook?`}
          message="Its procedures and checklists are unavailable until you load it again."
          actions={[
            { label: 'Remove', variant: 'destructive', onPress: () => dispatch(removePackage(id)) },
          ]}
          onClose={removePrompt.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, padding: SPACING.lg },
  caution: { marginTop: SPACING.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
