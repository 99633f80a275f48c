import { useDispatch } from 'react-redux';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { useSystemShare } from '../../hooks/useSystemShare.js';
import { shareConvertedPackage, shareTemplate } from '../../store/conversion/conversionThunks.js';

function ShareRow({ createThunk, subtitle, ...rowProps }) {
  const dispatch = useDispatch();
  const { failure, runShare } = useSystemShare();

  return (
    <ListRow
      subtitle={failure ? 'The file could not be shared. Try again.' : subtitle}
      onPress={() => runShare(() => dispatch(createThunk()))}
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
