import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesProvider.js';
import { selectSettings } from '../../store/settings/settingsSlice.js';

export function useKeepAwakeSetting() {
  const { keepAwake } = useServices();
  const isEnabled = useSelector((state) => selectSettings(state).keepAwake);

  useEffect(() => {
    if (!isEnabled) return undefined;
    keepAwake.activate();
    return () => {
      keepAwake.deactivate();
    };
  }, [isEnabled, keepAwake]);
}
