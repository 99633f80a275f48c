import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { ActionCard } from '../../components/ActionCard.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { SectionLabel } from '../../components/SectionLabel.js';
import { TextScale } from '../../components/TextScale.js';
import { SPACING } from '../../constants/layout.js';
import { selectInstalledPackages } from '../../store/packages/packagesSlice.js';
import { settingsChanged } from '../../store/settings/settingsSlice.js';
import { DataSources } from '../packages/DataSources.js';
import { WelcomeHero } from './WelcomeHero.js';

export function WelcomeScreen({ navigation }) {
  const packages = useSelector(selectInstalledPackages);
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.screen, isLandscape && styles.landscape]}
    >
      <TextScale span="full">
        <WelcomeHero
          style={[
            isLandscape ? styles.half : styles.hero,
            { paddingLeft: SPACING.xl + insets.left },
          ]}
        />
        <View style={[styles.panel, isLandscape && styles.half, { paddingRight: insets.right }]}>
          <View style={styles.actions}>
            {packages.length > 0 && <SectionLabel>On this device</SectionLabel>}
            {packages.map(({ id, aircraftType, qrhVersion }) => (
              <ActionCard
                key={id}
                icon="airplane-outline"
                title="Select your aircraft"
                subtitle={`${aircraftType} · QRH ${qrhVersion}`}
                onPress={() => navigation.navigate('AircraftPicker', { packageId: id })}
              />
            ))}
            <SectionLabel>
              {packages.length > 0 ? 'Load another handbook' : 'Load your handbook'}
            </SectionLabel>
            <DataSources />
            <View>
              <Button
                label="Continue without data"
                variant="plain"
                onPress={() => dispatch(settingsChanged({ hasCompletedOnboarding: true }))}
              />
              <AppText variant="caption" color="textSecondary" style={styles.footnote}>
                Duty, holdover, altitude and versions still work.
              </AppText>
            </View>
          </View>
        </View>
      </TextScale>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  landscape: { flexDirection: 'row' },
  hero: { flexGrow: 4 },
  half: { width: '50%' },
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  actions: { width: '100%', maxWidth: 640, gap: SPACING.md, padding: SPACING.lg },
  footnote: { textAlign: 'center' },
});
