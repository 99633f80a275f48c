import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { StatusPill } from '../../../components/StatusPill.js';
import { SPACING } from '../../../constants/layout.js';
import { convertMetresToFeet, formatAltitude } from '../../../domain/altitude/altitudeUnits.js';
import { useIsPortraitTablet, useIsTablet } from '../../../hooks/useIsTablet.js';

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
// In a narrower window the line would wrap at each fix, which moves the inputs below it.
const SINGLE_LINE_MIN_WIDTH = 380;

function GpsStatusPill({ problem, fix }) {
  if (problem) return <StatusPill tone="caution" icon="alert-circle" label={problem.label} />;
  if (!fix) return <StatusPill icon="locate-outline" label="Searching" />;
  return (
    <StatusPill tone="success" icon="locate" label={`Fix ±${Math.ceil(fix.accuracyMetres)} m`} />
  );
}

function LargeValue({ text, unit, color }) {
  return (
    <View style={styles.largeValue}>
      <AppText variant="result" color={color}>
        {text}
      </AppText>
      <AppText variant="subheading" color="textSecondary">
        {unit}
      </AppText>
    </View>
  );
}

function AltitudeReadout({ fix }) {
  const isTablet = useIsTablet();
  const spansWindow = useIsPortraitTablet() || !isTablet;
  const isSingleLine = useWindowDimensions().width >= SINGLE_LINE_MIN_WIDTH && spansWindow;
  const feetText = fix ? formatAltitude(convertMetresToFeet(fix.altitudeMetres)) : NO_VALUE_TEXT;
  const metresText = fix ? formatAltitude(fix.altitudeMetres) : NO_VALUE_TEXT;
  const color = fix ? 'text' : 'textSecondary';

  return (
    <View
      accessible
      aria-label={fix ? `${feetText} feet, ${metresText} metres` : 'No GPS altitude'}
      style={isSingleLine && [styles.line, styles.readout]}
    >
      <LargeValue text={feetText} unit="ft" color={color} />
      {isTablet ? (
        <LargeValue text={metresText} unit="m" color={color} />
      ) : (
        <AppText variant="subheading" color={color}>
          {metresText} m
        </AppText>
      )}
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
  readout: { alignItems: 'baseline' },
  largeValue: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
