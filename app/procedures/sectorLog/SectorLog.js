import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { CardList } from '../../../components/CardList.js';
import { ShareTextButton } from '../../../components/ShareTextButton.js';
import { SPACING } from '../../../constants/layout.js';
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
        <AppText role="heading" variant="label" color={action.severity ?? undefined}>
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
export function SectorLog({ sector }) {
  const actions = [...sector.actions].sort((first, second) => first.enteredAt - second.enteredAt);
  const formatLog = () => ({ title: 'Sector log', text: formatSectorLog(sector, actions) });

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
