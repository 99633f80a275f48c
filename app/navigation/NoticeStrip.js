import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { StatusStrip } from '../../components/StatusStrip.js';
import { noticeDismissed, selectNotice } from '../../store/notices/noticeSlice.js';

const NOTICE_DURATION_MS = 8000;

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

  if (!notice) return null;
  return (
    <StatusStrip
      tone={notice.tone}
      message={notice.message}
      actionLabel={notice.undoAction ? 'Undo' : 'OK'}
      onPress={handlePress}
    />
  );
}
