import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { selectCurrentStepId } from '../../store/checklist/currentStepsSlice.js';

/**
 * Makes a tap on the EMR tab open EVAC. If that closes a procedure with a marked step, its id
 * becomes the route parameter `interruptedDocumentId`.
 */
export function useEvacuationShortcut(openSummary) {
  const navigation = useNavigation();
  const store = useStore();

  useEffect(() => {
    const tabNavigation = navigation.getParent();
    const hasMarkedStep = (documentId) => selectCurrentStepId(store.getState(), documentId);

    return tabNavigation.addListener('tabPress', () => {
      const [homeRoute, ...pushedRoutes] = navigation.getState().routes;
      const isEvacuationInProgress =
        pushedRoutes.length === 0 &&
        openSummary?.emergencyType === 'evacuation' &&
        hasMarkedStep(openSummary.id);
      // A return from another tab then keeps the scroll position.
      if (isEvacuationInProgress && !tabNavigation.isFocused()) return;

      const interruptedDocumentId = [
        homeRoute.params?.interruptedDocumentId,
        openSummary?.id,
        ...pushedRoutes.flatMap((route) => route.params?.documentIds ?? []),
      ].findLast(hasMarkedStep);
      navigation.reset({ routes: [{ name: 'Home', params: { interruptedDocumentId } }] });
    });
  }, [navigation, openSummary, store]);
}
