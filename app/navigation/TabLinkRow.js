import { ListRow } from '../../components/ListRow.js';

/** A row that opens a tab which is not in the bar. */
export function TabLinkRow({ tab, onPress }) {
  return (
    <ListRow
      role="link"
      aria-label={`${tab.id}, ${tab.title}`}
      icon={`${tab.icon}-outline`}
      title={tab.title}
      value={tab.id}
      valueColor="textSecondary"
      onPress={onPress}
    />
  );
}
