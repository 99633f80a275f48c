import { useSelector } from 'react-redux';
import { LoadingView } from '../../components/LoadingView.js';
import { Screen } from '../../components/Screen.js';
import { selectNeedsDutySetup } from '../../store/ftl/dutySettingsSlice.js';
import { DutySetup } from '../ftl/setup/DutySetup.js';
import { CalendarList } from './CalendarList.js';
import { ImportFailure } from './ImportFailure.js';
import { ImportSources } from './ImportSources.js';
import { ImportReview } from './review/ImportReview.js';
import { useImportRequest } from './useImportRequest.js';

/** With `route.params.calendar`, it opens on the review of that calendar. */
export function RosterImportScreen({ route }) {
  const request = useImportRequest(route.params?.calendar);
  const needsSetup = useSelector(selectNeedsDutySetup);
  const { source, calendars } = request.result ?? {};

  // An export brings its own role and home base.
  if (source && (!needsSetup || source.kind === 'export')) {
    return <ImportReview source={source} request={request} />;
  }

  function renderContent() {
    if (source) return <DutySetup />;
    if (calendars) return <CalendarList calendars={calendars} onSelect={request.openCalendar} />;
    if (request.progress) return <LoadingView message={`Reading ${request.progress}`} />;
    return request.failure ? (
      <ImportFailure failure={request.failure} request={request} />
    ) : (
      <ImportSources request={request} />
    );
  }

  return (
    <Screen title="Import and export" subtitle="Everything is read on this device">
      {renderContent()}
    </Screen>
  );
}
