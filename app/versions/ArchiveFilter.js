import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SidebarCard, SidebarRow } from '../../components/Sidebar.js';

const FILTER_OPTIONS = [
  { value: false, label: 'Active', icon: 'apps-outline' },
  { value: true, label: 'Archived', icon: 'archive-outline' },
];

export function ArchiveFilter({ isArchived, onChange }) {
  return (
    <SegmentedControl
      label="Show"
      options={FILTER_OPTIONS}
      value={isArchived}
      onChange={onChange}
    />
  );
}

export function ArchiveFilterSidebar({ records, isArchived, onChange }) {
  return (
    <SidebarCard>
      {FILTER_OPTIONS.map(({ value, label, icon }) => (
        <SidebarRow
          key={label}
          icon={icon}
          title={label}
          value={records.filter((record) => record.archived === value).length}
          valueColor="textSecondary"
          isSelected={value === isArchived}
          onPress={() => onChange(value)}
        />
      ))}
    </SidebarCard>
  );
}
