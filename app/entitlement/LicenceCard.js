import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { refreshLicence, selectLicenceRequest } from '../../store/entitlement/licenceThunks.js';
import { selectAccount } from '../../store/server/serverSlice.js';

function describeLicence(account, { status, result, failure }) {
  if (!account) return 'Sign in if your airline has one.';
  const { airlineId, airlineName } = account;
  if (!airlineId) return 'Your login has no airline yet. Ask your administrator.';

  if (status === 'failed') {
    return failure.code === 'signInRequired'
      ? `Sign in to ${airlineName} again to check it.`
      : 'Could not check it. Connect to the internet and tap to try again.';
  }
  if (result === 'none') return `${airlineName} has no licence. Tap to check again.`;
  if (result === 'revoked') return `The licence of ${airlineName} has ended. Tap to check again.`;
  return `Checking with ${airlineName}…`;
}

export function LicenceCard() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const account = useSelector(selectAccount);
  const request = useSelector(selectLicenceRequest);
  const needsSignIn = !account?.airlineId || request.failure?.code === 'signInRequired';

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile icon="business-outline" />}
        title="Airline licence"
        titleWeight="medium"
        subtitle={describeLicence(account, request)}
        trailing={
          request.status === 'pending' ? (
            <ActivityIndicator color={colors.primary} />
          ) : (
            <Icon name={needsSignIn ? 'chevron-forward' : 'refresh'} />
          )
        }
        onPress={() => (needsSignIn ? navigation.navigate('Server') : dispatch(refreshLicence()))}
      />
    </Card>
  );
}
