import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { useServices } from '../../../context/ServicesProvider.js';
import { selectNotificationProblem } from '../../../store/holdover/holdoverSlice.js';

const PROBLEMS = {
  denied: {
    title: 'Notifications are off',
    message: 'No alert will sound at the lower limit or at expiry. Watch the timer.',
    settingsPage: 'notifications',
  },
  inexact: {
    title: 'Alerts can be late',
    message: 'Allow alarms and reminders for Crosscheck, or watch the timer.',
    settingsPage: 'exactTiming',
  },
  failed: {
    title: 'Alerts could not be set',
    message: 'Do not rely on an alert at the lower limit or at expiry. Watch the timer.',
    settingsPage: 'notifications',
  },
};

export function NotificationBanner() {
  const { notificationGateway } = useServices();
  const notificationProblem = useSelector(selectNotificationProblem);
  if (!notificationProblem) return null;

  const { title, message, settingsPage } = PROBLEMS[notificationProblem];
  const openSettings = () => notificationGateway.openSettings(settingsPage);
  return (
    <Banner
      title={title}
      message={message}
      actions={[{ label: 'Open settings', onPress: openSettings }]}
    />
  );
}
