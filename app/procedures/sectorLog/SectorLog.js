import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { CardList } from '../../../components/CardList.js';
import { QueryFallback } from '../../../components/document/QueryFallback.js';
import { ShareTextButton } from '../../../components/ShareTextButton.js';
import { SPACING } from '../../../constants/layout.js';
import { parseKey } from '../../../domain/checklist/entryKeys.js';
import { listLoggedActions } from '../../../domain/checklist/sectorLog.js';
import { useGetDocumentsByIdQuery } from '../../../store/procedures/procedureApi.js';
import {
  formatLoggedAction,
  formatLogTime,
  formatSectorLog,
  getLogHeading,
} from './sectorLogText.js';

function LogRow({ action, heading }) {
  return (
    <View style={styles.row}>
      {heading && (
        <AppText role="heading" variant="label" color={action.document?.severity ?? undefined}>
          {heading}
        </AppText>
      )}
      <View style={styles.line}>
        <AppText variant="caption" color="textSecondary">
          {formatLogTime(action.enteredAt)}
        </AppText>
        <AppText
          variant="caption"
          color={action.isReset ? 'textSecondary' : 'text'}
          style={styles.text}
        >
          {formatLoggedAction(action)}
        </AppText>
      </View>
    </View>
  );
}

/** The actions of a `sector` that has some, and the button that shares them. */
export function SectorLog({ sector: { packageId, aircraft, entries }, aircraftText }) {
  const documentIds = [...new Set(entries.flatMap(({ key }) => parseKey(key).documentId ?? []))];
  const query = useGetDocumentsByIdQuery({ packageId, msn: aircraft.msn, documentIds });
  if (!query.currentData) return <QueryFallback query={query} />;

  const actions = listLoggedActions(entries, query.currentData);
  const formatLog = () => ({ title: 'Sector log', text: formatSectorLog(aircraftText, actions) });

  return (
    <>
      <CardList
        data={actions.map((action, index) => ({ action, heading: getLogHeading(actions, index) }))}
        renderRow={(rowProps) => <LogRow {...rowProps} />}
      />
      <View style={styles.footer}>
        <ShareTextButton buildContent={formatLog} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  text: { flexGrow: 1, flexBasis: 200 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
