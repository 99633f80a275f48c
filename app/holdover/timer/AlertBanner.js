import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { useServices } from '../../../context/ServicesProvider.js';
import { selectAlertWarning } from '../../../store/holdover/holdoverStatusSlice.js';

const WARNING_TEXTS = {
  denied: {
    title: 'Notifications are off',
    message: 'Do not rely on an alert at the lower limit or at expiry. Watch the timer.',
    settingsPage: 'notifications',
  },
  failed: {
    title: 'Alerts could not be set',
    message: 'Do not rely on an alert at the lower limit or at expiry. Watch the timer.',
    settingsPage: 'notifications',
  },
  inexact: {
    title: 'Alerts can be late',
    message: 'Allow alarms and reminders for Crosscheck, or watch the timer.',
    settingsPage: 'exactTiming',
  },
  muted: {
    title: 'The expiry alarm is muted',
    message: 'Turn on the sound for alarms, or watch the timer.',
  },
  noAlarm: {
    title: 'No sound in silent mode',
    message: 'Allow alarms for Crosscheck, so that expiry rings on a muted device.',
    settingsPage: 'notifications',
  },
  silentMode: {
    title: 'No sound in silent mode',
    message: 'Turn silent mode off to hear the expiry alarm.',
  },
};

export function AlertBanner() {
  const { notificationGateway } = useServices();
  const alertWarning = useSelector(selectAlertWarning);
  if (!alertWarning) return null;

  const { title, message, settingsPage } = WARNING_TEXTS[alertWarning];
  const openSettings = () => notificationGateway.openSettings(settingsPage);
  const actions = settingsPage ? [{ label: 'Open settings', onPress: openSettings }] : [];
  return <Banner title={title} message={message} actions={actions} />;
}
