import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { selectCurrentStepId } from '../../store/handbook/currentStepsSlice.js';

/**
 * Makes a tap on the EMR tab open EVAC. The exception is a return from another tab to a
 * procedure with a marked step, which the crew is still working through.
 */
export function useEvacuationShortcut(openDocumentId) {
  const navigation = useNavigation();
  const store = useStore();

  useEffect(() => {
    const tabNavigation = navigation.getParent();
    return tabNavigation.addListener('tabPress', () => {
      const linkedDocumentIds = navigation
        .getState()
        .routes.flatMap((route) => route.params?.documentIds ?? []);
      const hasMarkedStep = [openDocumentId, ...linkedDocumentIds].some((documentId) =>
        selectCurrentStepId(store.getState(), documentId),
      );
      if (hasMarkedStep && !tabNavigation.isFocused()) return;
      navigation.reset({ routes: [{ name: 'Home' }] });
    });
  }, [navigation, openDocumentId, store]);
}
