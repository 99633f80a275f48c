import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { formatServerAddress } from '../../domain/server/serverAddress.js';
import { selectServerUrl } from '../../store/server/serverSlice.js';
import { signOut } from '../../store/server/serverThunks.js';

export function AccountCard({ account }) {
  const dispatch = useDispatch();
  const serverUrl = useSelector(selectServerUrl);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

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
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </RowGroup>
      {isConfirmingSignOut && (
        <ConfirmSheet
          title={`Sign out of ${account.airlineName}?`}
          message="Your installed handbook stays on this device, but it gets no updates until you sign in again."
          confirmLabel="Sign out"
          onConfirm={() => dispatch(signOut())}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </>
  );
}
