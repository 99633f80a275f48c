import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { TONES } from '../../constants/colors.js';
import { MINUTE_MS } from '../../domain/time/units.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { selectOverallStatus } from '../../store/server/serverSelectors.js';
import { selectAccount } from '../../store/server/serverSlice.js';
import { CheckFailureBanner } from './CheckFailureBanner.js';
import { UpdateCheckRow } from './UpdateCheckRow.js';
import { useStatusPill } from './useStatusPill.js';

export function ServerSettings() {
  const navigation = useNavigation();
  const now = useCurrentTime(MINUTE_MS);
  const account = useSelector(selectAccount);
  const pill = useStatusPill(useSelector((state) => selectOverallStatus(state, now)));
  const openServerScreen = () => navigation.navigate('Server');

  return (
    <>
      <RowGroup label="Airline server">
        <ListRow
          icon={account ? 'person-circle-outline' : 'cloud-download-outline'}
          title={account?.airlineName ?? 'Connect airline server'}
          subtitle={account?.email ?? 'Sign in and stay current'}
          onPress={openServerScreen}
        />
        {pill && (
          <ListRow
            icon="book-outline"
            title="Handbook"
            value={pill.label}
            valueColor={TONES[pill.tone].color}
            onPress={openServerScreen}
          />
        )}
        {account && <UpdateCheckRow />}
      </RowGroup>
      <CheckFailureBanner />
    </>
  );
}
