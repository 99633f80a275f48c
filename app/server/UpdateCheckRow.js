import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { formatUtcDateTime } from '../../domain/time/formatTime.js';
import { selectIsChecking } from '../../store/server/serverRequests.js';
import { selectLastCheckAt } from '../../store/server/serverSlice.js';
import { checkForUpdates } from '../../store/server/serverThunks.js';

export function UpdateCheckRow() {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const isChecking = useSelector(selectIsChecking);
  const lastCheckAt = useSelector(selectLastCheckAt);

  return (
    <ListRow
      icon="refresh-outline"
      title={isChecking ? 'Checking…' : 'Check for updates'}
      subtitle={lastCheckAt ? `Last check ${formatUtcDateTime(lastCheckAt)}` : 'Not checked yet'}
      aria-busy={isChecking}
      trailing={isChecking ? <ActivityIndicator color={colors.primary} /> : null}
      onPress={() => dispatch(checkForUpdates())}
    />
  );
}
