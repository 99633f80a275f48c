import { useDispatch, useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow.js';
import { Prompt } from '../../components/Prompt.js';
import { RowGroup } from '../../components/RowGroup.js';
import { formatServerAddress } from '../../domain/server/serverAddress.js';
import { useSheet } from '../../hooks/useSheet.js';
import { selectServerUrl } from '../../store/server/serverSlice.js';
import { signOut } from '../../store/server/serverThunks.js';

export function AccountCard({ account }) {
  const dispatch = useDispatch();
  const serverUrl = useSelector(selectServerUrl);
  const signOutPrompt = useSheet();

  return (
    <>
      <RowGroup label="Account">
        <ListRow
          icon="person-circle-outline"
          title={account.email}
          subtitle={serverUrl && formatServerAddress(serverUrl)}
        />
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          trailing={null}
          onPress={signOutPrompt.open}
        />
      </RowGroup>
      {signOutPrompt.isOpen && (
        <Prompt
          title={`Sign out of ${account.airlineName}?`}
          message="Your installed handbook stays on this device, but it gets no updates until you sign in again."
          actions={[
            { label: 'Sign out', variant: 'destructive', onPress: () => dispatch(signOut()) },
          ]}
          onClose={signOutPrompt.close}
        />
      )}
    </>
  );
}
