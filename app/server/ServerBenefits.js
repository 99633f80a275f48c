import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';

export function ServerBenefits() {
  return (
    <RowGroup>
      <ListRow
        icon="cloud-download-outline"
        title="Revisions download by themselves"
        subtitle="You choose when to install them."
      />
      <ListRow
        icon="airplane-outline"
        title="The handbook works offline"
        subtitle="It never needs a connection or a login."
      />
      <ListRow
        icon="eye-outline"
        title="Your airline sees who is current"
        subtitle="This device reports its name, the app’s version and its revisions of the airline’s handbooks."
      />
    </RowGroup>
  );
}
