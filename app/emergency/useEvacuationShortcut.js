import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { selectStartedIds } from '../../store/checklist/checklistSelectors.js';

/** Makes a tap on the EMR tab open EVAC. */
export function useEvacuationShortcut(openSummary) {
  const navigation = useNavigation();
  const store = useStore();

  useEffect(() => {
    const tabNavigation = navigation.getParent();

    return tabNavigation.addListener('tabPress', () => {
      const isEvacuationInProgress =
        navigation.getState().routes.length === 1 &&
        openSummary?.emergencyType === 'evacuation' &&
        selectStartedIds(store.getState()).includes(openSummary.id);
      // A return from another tab then keeps the scroll position.
      if (isEvacuationInProgress && !tabNavigation.isFocused()) return;
      navigation.reset({ routes: [{ name: 'Home', params: { isFromTabPress: true } }] });
    });
  }, [navigation, openSummary, store]);
}
