import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { SidebarLayout } from '../../components/Sidebar.js';
import { TextScale } from '../../components/TextScale.js';
import { SPACING } from '../../constants/layout.js';
import { formatUtcDateTime } from '../../domain/time/formatTime.js';
import { filterRecords, sortRecords } from '../../domain/versions/recordList.js';
import { useIsLandscapeTablet } from '../../hooks/useIsTablet.js';
import { selectIsPending } from '../../store/requests/requestsSlice.js';
import { REFRESH_KEY, refreshVersions } from '../../store/versions/refreshThunks.js';
import { selectRecords, selectVersionsCheckedAt } from '../../store/versions/versionSelectors.js';
import { ArchiveFilter, ArchiveFilterSidebar } from './ArchiveFilter.js';
import { NoRecordsView } from './NoRecordsView.js';
import { RecordList } from './RecordList.js';
import { RefreshBanners } from './RefreshBanners.js';
import { useBuiltInRecords } from './useBuiltInRecords.js';

const SEARCH_MIN_RECORD_COUNT = 12;

const describeLastCheck = (lastCheckAt) =>
  lastCheckAt ? `Last check ${formatUtcDateTime(lastCheckAt)}` : 'No store check yet';

export function VersionsScreen({ navigation }) {
  const dispatch = useDispatch();
  const hasSidebar = useIsLandscapeTablet();
  const records = useSelector(selectRecords);
  const builtInRecords = useBuiltInRecords();
  const lastCheckAt = useSelector(selectVersionsCheckedAt);
  const isRefreshing = useSelector((state) => selectIsPending(state, REFRESH_KEY));
  const [isArchived, setIsArchived] = useState(false);
  const [query, setQuery] = useState('');
  const sortedRecords = useMemo(
    () => [...sortRecords(records), ...builtInRecords],
    [records, builtInRecords],
  );
  const visibleRecords = useMemo(
    () => filterRecords(sortedRecords, { isArchived, query }),
    [sortedRecords, isArchived, query],
  );

  const isSearching = query !== '';
  const isEmpty = !visibleRecords.some(({ syncMode }) => isSearching || syncMode !== 'builtIn');
  const hasSearch = isSearching || records.length >= SEARCH_MIN_RECORD_COUNT;
  const filterProps = { isArchived, onChange: setIsArchived };
  const handleRefresh = () => dispatch(refreshVersions());

  function handleAdd() {
    // A filter would hide the new record on return.
    setIsArchived(false);
    setQuery('');
    navigation.navigate('VersionRecord');
  }

  const actions = (
    <>
      <IconButton
        icon="refresh"
        label="Check for updates"
        disabled={isRefreshing}
        onPress={handleRefresh}
      />
      <IconButton icon="add" label="Add record" onPress={handleAdd} />
    </>
  );
  const listHeader = (
    <View style={styles.listHeader}>
      {!hasSidebar && <ArchiveFilter {...filterProps} />}
      {hasSearch && (
        <SearchField placeholder="Search records" value={query} onChangeText={setQuery} />
      )}
      <RefreshBanners />
    </View>
  );

  return (
    <Screen
      title="Versions"
      subtitle={isRefreshing ? 'Checking…' : describeLastCheck(lastCheckAt)}
      actions={actions}
    >
      <SidebarLayout
        sidebar={hasSidebar && <ArchiveFilterSidebar records={sortedRecords} {...filterProps} />}
      >
        <TextScale span="full">
          <RecordList
            records={visibleRecords}
            header={listHeader}
            footer={
              isEmpty ? (
                <NoRecordsView
                  isSearching={isSearching}
                  isArchived={isArchived}
                  onAdd={handleAdd}
                />
              ) : null
            }
            isRefreshing={isRefreshing}
            onRefresh={handleRefresh}
          />
        </TextScale>
      </SidebarLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.md },
});
