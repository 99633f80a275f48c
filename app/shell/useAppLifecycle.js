import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { appBackgrounded, appForegrounded } from '../../store/lifecycleActions.js';

export function useAppLifecycle() {
  const dispatch = useDispatch();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') dispatch(appForegrounded());
      if (appState === 'background') dispatch(appBackgrounded());
    });
    return () => subscription.remove();
  }, [dispatch]);
}
