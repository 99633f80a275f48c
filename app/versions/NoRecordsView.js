import { Button } from '../../components/Button.js';
import { StatusView } from '../../components/StatusView.js';

export function NoRecordsView({ isSearching, isArchived, onAdd }) {
  if (isSearching) {
    return (
      <StatusView
        icon="search-outline"
        title="No match"
        message={`Check the spelling, or look under ${isArchived ? 'Active' : 'Archived'}.`}
      />
    );
  }
  if (isArchived) {
    return (
      <StatusView
        icon="archive-outline"
        title="Nothing archived"
        message="Archive a record that you no longer use, and it is kept here."
      />
    );
  }
  return (
    <StatusView
      icon="apps-outline"
      title="Track your other apps"
      message="Add your EFB apps and systems to see which are outdated."
    >
      <Button icon="add" label="Add an app or system" onPress={onAdd} />
    </StatusView>
  );
}
