import { Button } from '../../components/Button.js';
import { describeFailure } from '../../components/failureTexts.js';
import { StatusView } from '../../components/StatusView.js';
import { useServices } from '../../context/ServicesProvider.js';
import { formatDate } from '../../domain/time/formatTime.js';
import { IMPORT_FAILURE_TEXTS } from './importFailureTexts.js';

const DATE_ORDERS = ['dayFirst', 'monthFirst'];
const DEVICE_CALENDAR_CODES = [
  'calendarAccessRefused',
  'noCalendars',
  'calendarMissing',
  'calendarUnreadable',
];

/** `request` is from useImportRequest. */
export function ImportFailure({ failure, request }) {
  const { calendar } = useServices();
  const texts = describeFailure(failure, IMPORT_FAILURE_TEXTS);

  if (failure.code === 'dateOrderAmbiguous') {
    return (
      <StatusView
        icon="help-circle-outline"
        title={`Which day is ${failure.value}?`}
        message="No date in this logbook shows whether the day or the month comes first."
      >
        {DATE_ORDERS.map((dateOrder, index) => (
          <Button
            key={dateOrder}
            label={formatDate(Date.parse(failure.dates[index]))}
            variant="secondary"
            onPress={() => request.chooseDateOrder(dateOrder)}
          />
        ))}
      </StatusView>
    );
  }
  if (DEVICE_CALENDAR_CODES.includes(failure.code) || request.result?.source.calendar) {
    const needsSettings = failure.access === 'denied';
    return (
      <StatusView icon="calendar-outline" tone="caution" {...texts}>
        {needsSettings && <Button label="Open settings" onPress={() => calendar.openSettings()} />}
        <Button
          label="Choose a calendar"
          variant={needsSettings ? 'secondary' : 'primary'}
          onPress={request.listCalendars}
        />
        <Button label="Choose a file" variant="secondary" onPress={request.pickFile} />
      </StatusView>
    );
  }
  return (
    <StatusView
      icon="document-outline"
      tone="caution"
      title={texts.title}
      message={`${texts.message} Nothing was changed.`}
    >
      <Button label="Choose another file" onPress={request.pickFile} />
    </StatusView>
  );
}
