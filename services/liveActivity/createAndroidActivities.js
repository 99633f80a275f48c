import { requireOptionalNativeModule } from 'expo';

export function createAndroidActivities() {
  const restAlarm = requireOptionalNativeModule('RestAlarm');

  return {
    show(kind, { title, lines, endAt, staleText, dismissAt = null }) {
      const text = lines.join('\n');
      const content = { title, text, staleText: `${staleText}\n${text}`, endAt, dismissAt };
      return restAlarm?.showCountdown(kind, content) ?? false;
    },
    end: (kind) => restAlarm?.endCountdown(kind),
  };
}
