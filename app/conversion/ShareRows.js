import { useDispatch } from 'react-redux';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { useRequest } from '../../hooks/useRequest.js';
import { shareConvertedPackage, shareTemplate } from '../../store/conversion/conversionThunks.js';

function ShareRow({ createThunk, subtitle, ...rowProps }) {
  const dispatch = useDispatch();
  const { status, runTask } = useRequest('conversion/share');

  function shareFile() {
    // The system rejects a second share sheet while one is open.
    if (status !== 'pending') runTask(() => dispatch(createThunk()));
  }

  return (
    <ListRow
      subtitle={status === 'failed' ? 'The file could not be shared. Try again.' : subtitle}
      onPress={shareFile}
      {...rowProps}
    />
  );
}

export function SharePackageRow({ qrhPackage }) {
  return (
    <ShareRow
      icon="share-outline"
      title="Share as ZIP"
      subtitle="The other pilot needs it to sync"
      createThunk={() => shareConvertedPackage(qrhPackage)}
    />
  );
}

export function ShareTemplateRow() {
  return (
    <ShareRow
      leading={<IconTile icon="grid-outline" />}
      titleWeight="medium"
      title="Spreadsheet template"
      subtitle="Write your handbook in Excel"
      createThunk={shareTemplate}
    />
  );
}
