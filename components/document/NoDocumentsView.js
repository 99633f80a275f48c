import { useNavigation } from '@react-navigation/native';
import { Button } from '../Button.js';
import { StatusView } from '../StatusView.js';

/** The state of a handbook screen that has no document for the selected aircraft. */
export function NoDocumentsView({ title = 'Nothing in this tab' }) {
  const navigation = useNavigation();
  return (
    <StatusView
      icon="document-outline"
      tone="neutral"
      title={title}
      message="The handbook has no such document for this aircraft."
    >
      <Button
        label="Search the handbook"
        icon="search"
        variant="secondary"
        onPress={() => navigation.navigate('Search')}
      />
    </StatusView>
  );
}
