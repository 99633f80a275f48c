import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { ROW_MIN_HEIGHT } from '../../constants/layout.js';
import { TabBadge } from './TabBadge.js';

/** `menuTabs` are the tabs that a long press lists; their badge shows on this button. */
export function TabButton({ tab, menuTabs = [], isActive, onPress, onLongPress }) {
  const color = isActive ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-label={`${tab.id}, ${tab.title}`}
      aria-selected={isActive}
      accessibilityHint={onLongPress && 'Long press for more tabs'}
      hasTapGuard={tab.id !== 'EMR'}
      // A tap on the active tab closes its open procedure, which a double tap must not do.
      tapGuardKey={isActive}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.button}
    >
      <Icon name={isActive ? tab.icon : `${tab.icon}-outline`} size={24} color={color} />
      <AppText
        variant="small"
        weight="medium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {tab.id}
      </AppText>
      <TabBadge tabIds={[tab, ...menuTabs].map(({ id }) => id)} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 2, left: '50%', marginLeft: 6 },
  button: {
    flex: 1,
    minHeight: ROW_MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
