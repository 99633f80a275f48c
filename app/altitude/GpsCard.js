import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { StatusPill } from '../../components/StatusPill.js';
import { SPACING } from '../../constants/layout.js';
import { convertMetresToFeet, formatAltitude } from '../../domain/altitude/altitudeUnits.js';

const PROBLEMS = {
  requestable: {
    label: 'No permission',
    message: 'Allow location to see your GPS altitude. It is used only while this tab is open.',
    actionLabel: 'Allow location',
  },
  denied: {
    label: 'No permission',
    message: 'Allow location for Crosscheck in the device settings to see your GPS altitude.',
    actionLabel: 'Open device settings',
  },
  approximate: {
    label: 'No permission',
    message: 'GPS altitude needs precise location. Turn it on for Crosscheck.',
    actionLabel: 'Open device settings',
  },
  disabled: {
    label: 'Location off',
    message: 'Turn on location services on this device to see your GPS altitude.',
    actionLabel: 'Open device settings',
  },
  failed: {
    label: 'No GPS',
    message: 'This device is not giving a position. The table works without one.',
    actionLabel: 'Try again',
  },
};

const NO_VALUE_TEXT = '– – –';

function GpsStatusPill({ problem, fix }) {
  if (problem) return <StatusPill tone="caution" icon="alert-circle" label={problem.label} />;
  if (!fix) return <StatusPill icon="locate-outline" label="Searching" />;
  return (
    <StatusPill tone="success" icon="locate" label={`Fix ±${Math.ceil(fix.accuracyMetres)} m`} />
  );
}

function AltitudeReadout({ fix }) {
  const feetText = fix ? formatAltitude(convertMetresToFeet(fix.altitudeMetres)) : NO_VALUE_TEXT;
  const metresText = fix ? formatAltitude(fix.altitudeMetres) : NO_VALUE_TEXT;
  const color = fix ? 'text' : 'textSecondary';

  return (
    <View
      accessible
      aria-label={fix ? `${feetText} feet, ${metresText} metres` : 'No GPS altitude'}
      style={[styles.line, styles.readout]}
    >
      <View style={styles.feet}>
        <AppText variant="result" color={color}>
          {feetText}
        </AppText>
        <AppText variant="subheading" color="textSecondary">
          ft
        </AppText>
      </View>
      <AppText variant="subheading" color={color}>
        {metresText} m
      </AppText>
    </View>
  );
}

/** Takes the result of useGpsAltitude. */
export function GpsCard({ status, fix, restoreGps }) {
  const problem = PROBLEMS[status];

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <AppText variant="label">GPS MSL · advisory</AppText>
        <GpsStatusPill problem={problem} fix={fix} />
      </View>
      {problem ? (
        <>
          <AppText variant="caption">{problem.message}</AppText>
          <Button variant="secondary" label={problem.actionLabel} onPress={restoreGps} />
        </>
      ) : (
        <AltitudeReadout fix={fix} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  readout: { alignItems: 'baseline', columnGap: SPACING.lg },
  feet: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
