import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout.js';
import { useTheme } from '../context/ThemeProvider.js';
import { Card } from './Card.js';
import { ListRow } from './ListRow.js';
import { TextScale } from './TextScale.js';

/** The tablet layout: a scrolling `sidebar` beside `children`. Without a sidebar, only `children`. */
export function SidebarLayout({ sidebar, children }) {
  return (
    <View style={styles.layout}>
      {sidebar && (
        <View style={styles.sidebar}>
          <ScrollView contentContainerStyle={styles.sidebarContent}>
            <TextScale span="half">{sidebar}</TextScale>
          </ScrollView>
        </View>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

export function SidebarCard({ children }) {
  return (
    <Card isPadded={false} style={styles.card}>
      {children}
    </Card>
  );
}

export function SidebarRow({ isSelected, trailing = null, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <ListRow
      aria-selected={isSelected}
      titleWeight={isSelected ? 'medium' : undefined}
      titleColor={isSelected ? 'primary' : undefined}
      trailing={trailing}
      style={[styles.row, isSelected && { backgroundColor: colors.primarySurface }]}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  sidebar: { width: '36%', maxWidth: 320 },
  sidebarContent: { gap: SPACING.md, paddingLeft: SPACING.lg, paddingBottom: SPACING.lg },
  content: { flex: 1 },
  card: { padding: SPACING.sm },
  row: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.control },
});
