import { Banner } from '../../components/Banner.js';
import { useServices } from '../../context/ServicesProvider.js';

const WARNINGS = {
  denied: {
    tone: 'warning',
    title: 'Alarms need notification permission',
    settingsPage: 'notifications',
  },
  inexact: {
    tone: 'warning',
    title: 'Alarm not set',
    message: 'Allow “Alarms & reminders” for Crosscheck, so that it can ring on time.',
    settingsPage: 'exactTiming',
  },
  failed: {
    tone: 'warning',
    title: 'Alarm not set',
    message:
      'This device did not accept the alarm. Turn off alarms on later days and try again, or use its clock app.',
    canRetry: true,
  },
  muted: {
    tone: 'warning',
    title: 'Alarm sound is off',
    message:
      'Allow sounds for Crosscheck and alarms in Do Not Disturb, and turn up the alarm volume.',
    settingsPage: 'notifications',
  },
  silentMode: {
    tone: 'caution',
    icon: 'volume-mute',
    title: 'Will not ring in silent mode',
    message: 'Turn silent mode off and the ringer up before you rest.',
  },
  laterDay: {
    tone: 'caution',
    icon: 'calendar',
    title: 'Rings in more than 24 hours',
    message: 'If you rest sooner, correct the day of your report. The alarm follows it.',
  },
  past: { tone: 'neutral', message: 'The alarm time has passed.' },
};

/** `warning` is from getAlarmState or findAlarmWarning. `onChange` repeats or cancels a refused request. */
export function AlarmWarning({ warning, onChange }) {
  const { notificationGateway } = useServices();
  const { settingsPage, canRetry, ...bannerProps } = WARNINGS[warning];
  const actions = [
    settingsPage && {
      label: 'Open settings',
      onPress: () => notificationGateway.openSettings(settingsPage),
    },
    onChange && canRetry && { label: 'Try again', onPress: () => onChange(true) },
    onChange && { label: 'Cancel alarm', onPress: () => onChange(false) },
  ];
  return <Banner actions={actions.filter(Boolean)} {...bannerProps} />;
}
