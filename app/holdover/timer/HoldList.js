import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Divider } from '../../../components/Divider.js';
import { Icon } from '../../../components/Icon.js';
import { SPACING } from '../../../constants/layout.js';
import { formatTimer, formatUtcTime } from '../../../domain/time/formatTime.js';

export function HoldList({ timer: { startAt, holds } }) {
  return holds.map((holdAt, index) => (
    <Fragment key={index}>
      <Divider />
      <View accessible style={styles.row}>
        <Icon name="flag" size={18} />
        <AppText style={styles.title}>Hold {index + 1}</AppText>
        <AppText variant="caption" color="textSecondary" style={styles.times}>
          {formatUtcTime(holdAt)} · after {formatTimer(holdAt - startAt)}
        </AppText>
      </View>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: { flexGrow: 1 },
  times: { maxWidth: '100%' },
});
