import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../constants/layout.js';
import { TEXT_VARIANTS } from '../constants/typography.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Touchable } from './Touchable.js';

// Without enough width, a short title moves below the actions and a longer one wraps beside them.
const SINGLE_LINE_TITLE_LENGTH = 12;
const FULL_SIZE_TITLE_LENGTH = 22;
const FULL_SIZE_CAPITALS_LENGTH = 16;
const CAPITAL_WIDTH_EM = 0.68;

function getTitleVariant(title = '') {
  const isUpperCase = title === title.toUpperCase();
  const maxLength = isUpperCase ? FULL_SIZE_CAPITALS_LENGTH : FULL_SIZE_TITLE_LENGTH;
  return title.length > maxLength ? 'heading' : 'title';
}

/** A title that wraps beside the actions needs the width of its longest word. */
function estimateLongestWordWidth(title, { fontSize, maxScale }, fontScale) {
  const letterCount = Math.max(...title.split(' ').map((word) => word.length));
  return letterCount * CAPITAL_WIDTH_EM * fontSize * Math.min(fontScale, maxScale);
}

/** The subtitle has its own line so that actions never shorten it. */
export function ScreenHeader({
  title,
  titleColor,
  subtitle,
  subtitleHint,
  onSubtitlePress,
  actions,
}) {
  const navigation = useNavigation();
  const route = useRoute();
  const hasBackButton = useNavigationState((state) => state.routes[0].key !== route.key);
  const SubtitleContainer = onSubtitlePress ? Touchable : View;
  const { fontScale } = useWindowDimensions();
  const variant = getTitleVariant(title);
  const longTitleStyle = title?.length > SINGLE_LINE_TITLE_LENGTH && {
    flexGrow: 1,
    flexBasis: estimateLongestWordWidth(title, TEXT_VARIANTS[variant], fontScale),
  };

  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton
          icon="chevron-back"
          label="Back"
          onPress={() => navigation.goBack()}
          style={styles.backButton}
        />
      )}
      <View style={styles.content}>
        <View style={styles.titleRow}>
          {/* The title extends the subtitle's touch target. */}
          <Touchable
            role="none"
            hasPressFeedback={false}
            accessible={false}
            focusable={false}
            onPress={onSubtitlePress}
            style={[styles.title, longTitleStyle]}
          >
            <AppText role="heading" color={titleColor} variant={variant}>
              {title}
            </AppText>
          </Touchable>
          {actions && <View style={styles.actions}>{actions}</View>}
        </View>
        {subtitle && (
          <SubtitleContainer
            onPress={onSubtitlePress}
            accessibilityHint={subtitleHint}
            style={styles.subtitleRow}
          >
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.25}
              style={styles.subtitle}
            >
              {subtitle}
            </AppText>
            {onSubtitlePress && <Icon name="chevron-down" size={14} color="primary" />}
          </SubtitleContainer>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  backButton: { marginLeft: -SPACING.lg },
  content: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center' },
  title: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    marginRight: -SPACING.md,
  },
  subtitleRow: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: -SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  subtitle: { flexShrink: 1 },
});
