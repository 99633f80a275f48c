import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card.js';
import { ListRow } from '../../../components/ListRow.js';
import { SPACING } from '../../../constants/layout.js';
import { useServices } from '../../../context/ServicesProvider.js';
import { useRequest } from '../../../hooks/useRequest.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { MetarReport } from './MetarReport.js';
import { MetarSheet } from './MetarSheet.js';

export function MetarCard({ holdover }) {
  const { clipboard } = useServices();
  const { runTask } = useRequest('holdover/readClipboard');
  const metarSheet = useSheet();

  // Without a readable clipboard, the sheet still takes a typed report.
  async function handlePaste() {
    const { result } = await runTask(() => clipboard.readText());
    metarSheet.open(result ?? '');
  }

  return (
    <>
      {holdover.metar ? (
        <Card style={styles.card}>
          <MetarReport conditions={holdover} actionLabel="Paste new" onPressAction={handlePaste} />
        </Card>
      ) : (
        <Card isPadded={false}>
          <ListRow
            icon="clipboard-outline"
            title="Paste METAR"
            titleColor="primary"
            titleWeight="medium"
            subtitle="Sets the temperature and weather"
            onPress={handlePaste}
          />
        </Card>
      )}
      {metarSheet.isOpen && (
        <MetarSheet holdover={holdover} pastedText={metarSheet.value} onClose={metarSheet.close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
});
