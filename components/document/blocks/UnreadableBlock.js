import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { SPACING } from '../../../constants/layout.js';
import { reloadTabDocuments } from '../../../store/handbook/handbookApi.js';
import { Banner } from '../../Banner.js';

/** Stands for the content of a document, or for one block, that is damaged. */
export function UnreadableBlock() {
  const navigation = useNavigation();
  const dispatch = useDispatch();

  return (
    <Banner
      tone="warning"
      title="Content is missing here"
      message="It could not be read on this device. Use another copy of the handbook."
      actions={[
        { label: 'Try again', onPress: () => dispatch(reloadTabDocuments()) },
        { label: 'Load the package', onPress: () => navigation.navigate('Packages') },
      ]}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginVertical: SPACING.sm },
});
