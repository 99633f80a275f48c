import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { TwoColumnBody } from '../../components/ScreenBody.js';
import { useTabs } from '../../hooks/useTabs.js';
import packageManifest from '../../package.json' with { type: 'json' };
import { CrewRestSettings } from '../crewRest/CrewRestSettings.js';
import { PurchaseSettings } from '../entitlement/PurchaseSettings.js';
import { DutySettings } from '../ftl/DutySettings.js';
import { TabLinkRow } from '../navigation/TabLinkRow.js';
import { PairingSettings } from '../pairing/PairingSettings.js';
import { ServerSettings } from '../server/ServerSettings.js';
import { DisplaySettings } from './DisplaySettings.js';
import { HandbookSettings } from './HandbookSettings.js';

export function SettingsScreen({ navigation }) {
  const { overflowTabs } = useTabs();

  return (
    <Screen title="Settings" subtitle={`Crosscheck ${packageManifest.version}`}>
      <TwoColumnBody
        primary={
          <>
            {overflowTabs.length > 0 && (
              <RowGroup label="More tabs">
                {overflowTabs.map((tab) => (
                  <TabLinkRow key={tab.id} tab={tab} onPress={() => navigation.navigate(tab.id)} />
                ))}
              </RowGroup>
            )}
            <HandbookSettings />
            <ServerSettings />
            <PairingSettings />
            <DisplaySettings />
          </>
        }
        secondary={
          <>
            <DutySettings />
            <CrewRestSettings />
            <PurchaseSettings />
            <RowGroup label="Support">
              <ListRow
                icon="document-text-outline"
                title="Error log"
                onPress={() => navigation.navigate('ErrorLog')}
              />
            </RowGroup>
          </>
        }
      />
    </Screen>
  );
}
