import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/layout.js';
import { useTheme } from '../context/ThemeProvider.js';
import { useIsTablet } from '../hooks/useIsTablet.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Touchable } from './Touchable.js';

export function SearchButton() {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const openSearch = () => navigation.navigate('Search');
  if (!useIsTablet()) return <IconButton icon="search" label="Search" onPress={openSearch} />;

  return (
    <Touchable
      aria-label="Search"
      onPress={openSearch}
      style={[styles.field, { backgroundColor: colors.surfaceRaised }]}
    >
      <Icon name="search" />
      <AppText color="textSecondary" maxFontSizeMultiplier={1.2}>
        Search procedures and ECAM
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    minWidth: 300,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
