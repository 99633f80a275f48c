import { useNavigation } from '@react-navigation/native';
import { SectionList, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { CardSegment } from '../../components/CardSegment.js';
import { Divider } from '../../components/Divider.js';
import { QueryFallback } from '../../components/document/QueryFallback.js';
import { IconTile } from '../../components/IconTile.js';
import { ListRow } from '../../components/ListRow.js';
import { CentredColumn } from '../../components/ScreenBody.js';
import { SectionLabel } from '../../components/SectionLabel.js';
import { StatusView } from '../../components/StatusView.js';
import { SPACING } from '../../constants/layout.js';
import { useGetRevisionChangesQuery } from '../../store/revisions/revisionApi.js';

const CHANGE_TYPES = [
  { key: 'changed', label: 'Changed', icon: 'create-outline', tone: 'primary' },
  { key: 'added', label: 'Added', icon: 'add', tone: 'success' },
  { key: 'removed', label: 'Removed', icon: 'remove', tone: 'neutral' },
];
const TRIM_TITLE = 'Takeoff trim table changed';
const TRIM_MESSAGE = 'The same CG can give a different trim.';

/** `aircraft` is null for a package that is not in use, whose documents cannot be opened. */
export function ChangeList({ packageId, aircraft }) {
  const navigation = useNavigation();
  const changesQuery = useGetRevisionChangesQuery({ packageId, aircraft });
  const changes = changesQuery.currentData;
  if (!changes) return <QueryFallback query={changesQuery} />;

  const sections = CHANGE_TYPES.map((type) => ({ ...type, data: changes[type.key] })).filter(
    ({ data }) => data.length > 0,
  );
  if (sections.length === 0 && changes.hasTrimChanged) {
    return (
      <StatusView
        icon="speedometer-outline"
        tone="caution"
        title={TRIM_TITLE}
        message={`${TRIM_MESSAGE} No procedure changed.`}
      />
    );
  }
  if (sections.length === 0) {
    return (
      <StatusView
        icon="checkmark-circle-outline"
        tone="success"
        title="No procedure changed"
        message={`This revision changes nothing for ${aircraft ? `MSN\u00A0${aircraft.msn}` : 'this type'}.`}
      />
    );
  }

  function renderChange({ item: summary, index, section }) {
    const canOpen = aircraft !== null && section.key !== 'removed';
    const openDocument = () => navigation.push('Document', { documentIds: [summary.id] });
    return (
      <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
        <ListRow
          leading={<IconTile icon={section.icon} tone={section.tone} size={36} />}
          title={summary.title}
          titleWeight="medium"
          subtitle={`${summary.tab} · ${summary.category}`}
          onPress={canOpen ? openDocument : undefined}
        />
      </CardSegment>
    );
  }

  const trimBanner = <Banner title={TRIM_TITLE} message={TRIM_MESSAGE} />;

  return (
    <CentredColumn>
      <SectionList
        sections={sections}
        keyExtractor={({ id }) => id}
        renderItem={renderChange}
        renderSectionHeader={({ section }) => (
          <SectionLabel style={styles.sectionLabel}>
            {section.label} · {section.data.length}
          </SectionLabel>
        )}
        ListHeaderComponent={changes.hasTrimChanged ? trimBanner : null}
        ItemSeparatorComponent={Divider}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
      />
    </CentredColumn>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  sectionLabel: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
});
