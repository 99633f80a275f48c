import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { useTheme } from '../../context/ThemeProvider.js';
import { selectLicenceStatus } from '../../store/entitlement/entitlementSlice.js';
import { refreshLicence } from '../../store/entitlement/licenceThunks.js';
import { selectAccount } from '../../store/server/serverSlice.js';

function describeLicence(account, licenceStatus) {
  if (!account) return 'Sign in if your airline has one.';
  const { airlineId, airlineName } = account;
  if (!airlineId) return 'Your login has no airline yet. Ask your administrator.';

  switch (licenceStatus) {
    case 'signInRequired':
      return `Sign in to ${airlineName} again to check it.`;
    case 'none':
      return `${airlineName} has no licence. Tap to check again.`;
    case 'revoked':
      return `The licence of ${airlineName} has ended. Tap to check again.`;
    case 'failed':
      return 'Could not check it. Connect to the internet and tap to try again.';
    default:
      return `Checking with ${airlineName}…`;
  }
}

export function LicenceCard() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const account = useSelector(selectAccount);
  const licenceStatus = useSelector(selectLicenceStatus);
  const needsSignIn = !account?.airlineId || licenceStatus === 'signInRequired';

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile icon="business-outline" />}
        title="Airline licence"
        titleWeight="medium"
        subtitle={describeLicence(account, licenceStatus)}
        trailing={
          licenceStatus === 'checking' ? (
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
