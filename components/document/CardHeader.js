import { StyleSheet, View } from 'react-native';
import { ROW_MIN_HEIGHT, SPACING } from '../../constants/layout.js';
import { useCaptionScale } from '../../hooks/useCaptionScale.js';
import { AppText } from '../AppText.js';
import { CardSegment } from '../CardSegment.js';
import { ExpandChevron } from '../ExpandChevron.js';
import { Touchable } from '../Touchable.js';

// The title wraps beside the status down to this width; below it the status takes its own line.
const MIN_TITLE_WIDTH = 140;

/** The top of a document's card. With `onToggle` it expands and collapses the card. */
export function CardHeader({
  title,
  titleColor,
  subtitle,
  icon,
  status,
  divider,
  isExpanded,
  onToggle,
  style,
}) {
  const titleStyle = { flexBasis: MIN_TITLE_WIDTH * useCaptionScale() };
  const content = (
    <>
      {icon}
      <View style={styles.content}>
        <View style={[styles.titles, titleStyle]}>
          <AppText variant="subheading" color={titleColor}>
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="small" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {status}
      </View>
    </>
  );

  return (
    <CardSegment
      isFirst
      isLast={!isExpanded}
      style={isExpanded ? styles.expanded : styles.collapsed}
    >
      {onToggle ? (
        <Touchable aria-expanded={isExpanded} onPress={onToggle} style={[styles.header, style]}>
          {content}
          <ExpandChevron isExpanded={isExpanded} />
        </Touchable>
      ) : (
        <View accessible role="heading" style={[styles.header, style]}>
          {content}
        </View>
      )}
      {isExpanded && divider}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  expanded: { paddingBottom: 6 },
  collapsed: { marginBottom: SPACING.md },
  header: {
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: SPACING.xs,
  },
  titles: { maxWidth: '100%', flexGrow: 1 },
});
