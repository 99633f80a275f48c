import { useNavigation } from '@react-navigation/native';
import { Button } from '../Button.js';
import { LoadingView } from '../LoadingView.js';
import { StatusView } from '../StatusView.js';

/** The loading or error state of a handbook query that has no data. */
export function QueryFallback({ query }) {
  const navigation = useNavigation();
  if (!query.isError) return <LoadingView message="Opening the handbook…" />;

  return (
    <StatusView
      icon="alert-circle-outline"
      tone="caution"
      title="Handbook could not be read"
      message="Try again. If it fails again, load the package once more."
    >
      <Button label="Try again" onPress={query.refetch} />
      <Button
        label="Load the package"
        variant="plain"
        onPress={() => navigation.navigate('Packages')}
      />
    </StatusView>
  );
}
