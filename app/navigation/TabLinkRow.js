import { Icon } from '../../components/Icon.js';
import { ListRow } from '../../components/ListRow.js';
import { TabBadge } from './TabBadge.js';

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
      trailing={
        <>
          <TabBadge tabIds={[tab.id]} />
          <Icon name="chevron-forward" />
        </>
      }
      onPress={onPress}
    />
  );
}
