import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesProvider.js';
import { rethrowAs } from '../../domain/failure.js';
import { requestsCleared, selectRequest } from '../../store/requests/requestsSlice.js';
import { runRequest } from '../../store/requests/runRequest.js';
import {
  IMPORT_KEY,
  listDeviceCalendars,
  readCalendarSource,
  readFileSource,
} from '../../store/roster/sourceThunks.js';

/** The `progress` of the request is the name of what is being read. */
const openSource = (name, readSource) =>
  runRequest(IMPORT_KEY, async ({ reportProgress, signal }) => {
    reportProgress(name);
    return { source: await readSource(signal) };
  });

const openCalendar = (calendar) => (dispatch) =>
  dispatch(openSource(calendar.title, () => dispatch(readCalendarSource(calendar))));

/** The `result` is `{ calendars }` to choose from, or the `{ source }` to review. */
export function useImportRequest(initialCalendar) {
  const dispatch = useDispatch();
  const { filePicker } = useServices();
  const request = useSelector((state) => selectRequest(state, IMPORT_KEY));
  const fileRef = useRef(null);

  useEffect(() => {
    if (initialCalendar) dispatch(openCalendar(initialCalendar));
    return () => dispatch(requestsCleared(IMPORT_KEY));
  }, [dispatch, initialCalendar]);

  function openFile(logbookOptions) {
    const file = fileRef.current;
    dispatch(openSource(file.name, (signal) => readFileSource(file, logbookOptions, signal)));
  }

  // The system rejects a second picker or permission request while one is open.
  function askSystem(task) {
    if (request.status !== 'pending') dispatch(runRequest(IMPORT_KEY, task));
  }

  return {
    ...request,
    pickFile: () =>
      askSystem(async () => {
        fileRef.current = await filePicker.pickFile().catch(rethrowAs('fileUnreadable'));
        if (fileRef.current) openFile();
        return null;
      }),
    chooseDateOrder: (dateOrder) => openFile({ dateOrder }),
    listCalendars: () =>
      askSystem(async () => ({ calendars: await dispatch(listDeviceCalendars()) })),
    openCalendar: (calendar) => dispatch(openCalendar(calendar)),
  };
}
