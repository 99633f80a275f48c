import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { RemovedStripOverlay, StatusStrip } from '../../components/StatusStrip.js';
import { TapGuard } from '../../components/TapGuard.js';
import { noticeDismissed, selectNotice } from '../../store/notices/noticeSlice.js';
import { ALTITUDE_NOTICES } from '../altitude/notices.js';
import { CHECKLIST_NOTICES } from '../checklist/notices.js';
import { CREW_REST_NOTICES } from '../crewRest/notices.js';
import { ENTITLEMENT_NOTICES } from '../entitlement/notices.js';
import { FTL_NOTICES } from '../ftl/notices.js';
import { HOLDOVER_NOTICES } from '../holdover/notices.js';
import { PACKAGES_NOTICES } from '../packages/notices.js';
import { PAIRING_NOTICES } from '../pairing/notices.js';
import { ROSTER_NOTICES } from '../roster/notices.js';
import { SERVER_NOTICES } from '../server/notices.js';
import { SHARE_NOTICES } from '../share/notices.js';
import { VERSIONS_NOTICES } from '../versions/notices.js';

const NOTICE_DURATION_MS = 8000;

/** Maps each notice code to a function of the notice that returns `{ message, tone? }`. */
const NOTICES = {
  ...ALTITUDE_NOTICES,
  ...CHECKLIST_NOTICES,
  ...CREW_REST_NOTICES,
  ...ENTITLEMENT_NOTICES,
  ...FTL_NOTICES,
  ...HOLDOVER_NOTICES,
  ...PACKAGES_NOTICES,
  ...PAIRING_NOTICES,
  ...ROSTER_NOTICES,
  ...SERVER_NOTICES,
  ...SHARE_NOTICES,
  ...VERSIONS_NOTICES,
};

export function NoticeStrip() {
  const dispatch = useDispatch();
  const notice = useSelector(selectNotice);

  useEffect(() => {
    if (!notice) return undefined;
    const timeoutId = setTimeout(() => dispatch(noticeDismissed()), NOTICE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, notice]);

  function handlePress() {
    dispatch(noticeDismissed());
    if (notice.undoAction) dispatch(notice.undoAction);
  }

  if (!notice) return <RemovedStripOverlay />;
  return (
    <TapGuard changeKey={notice}>
      <StatusStrip
        {...NOTICES[notice.code](notice)}
        actionLabel={notice.undoAction ? 'Undo' : 'OK'}
        onPress={handlePress}
      />
    </TapGuard>
  );
}
