import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_MIN_HEIGHT, SPACING } from '../constants/layout.js';
import { TextScaleContext } from '../context/TextScaleContext.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/**
 * A row with a title and optional subtitle and value. `leading` replaces the icon, and `trailing`
 * replaces the chevron of a pressable row.
 */
export function ListRow({
  title,
  titleWeight,
  titleColor,
  subtitle,
  value,
  valueColor = 'primary',
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" />,
  style,
  ...containerProps
}) {
  const scale = useContext(TextScaleContext);
  const Container = onPress ? Touchable : View;

  return (
    <Container
      onPress={onPress}
      style={[styles.row, { minHeight: ROW_MIN_HEIGHT * scale }, style]}
      {...containerProps}
    >
      {leading ?? (icon && <Icon name={icon} size={22 * scale} color={titleColor ?? 'primary'} />)}
      <View style={styles.content}>
        <View style={styles.titles}>
          <AppText weight={titleWeight} color={titleColor}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText weight="medium" color={valueColor} style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  titles: { maxWidth: '100%' },
  value: { maxWidth: '100%' },
});
