import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { TwoColumnBody } from '../../components/ScreenBody.js';
import { SectionLabel } from '../../components/SectionLabel.js';
import { selectInstalledPackages } from '../../store/packages/packagesSlice.js';
import { ShareTemplateRow } from '../conversion/ShareRows.js';
import { DataSources } from './DataSources.js';
import { PackageCard } from './PackageCard.js';

export function PackagesScreen() {
  const packages = useSelector(selectInstalledPackages);

  return (
    <Screen title="Handbook packages" subtitle="One package for each aircraft type">
      <TwoColumnBody
        primary={
          <>
            <SectionLabel>Installed</SectionLabel>
            {packages.length === 0 && (
              <Banner tone="neutral" message="No package is installed on this device." />
            )}
            {packages.map((qrhPackage) => (
              <PackageCard key={qrhPackage.id} qrhPackage={qrhPackage} />
            ))}
          </>
        }
        secondary={
          <>
            <SectionLabel>Load a handbook</SectionLabel>
            <DataSources />
            <RowGroup>
              <ShareTemplateRow />
            </RowGroup>
          </>
        }
      />
    </Screen>
  );
}
