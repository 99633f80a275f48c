import { useLayoutEffect } from 'react';
import { Modal } from 'react-native';
import { useRestartTapGuard } from '../hooks/useTapGuard.js';
import { TapGuardLayer } from './TapGuard.js';

/** A transparent modal layer that covers the system bars and follows the device orientation. */
export function FullScreenModal({ onClose, children }) {
  const restartParentTapGuard = useRestartTapGuard();

  // The cleanup guards the content that the closing modal uncovers.
  useLayoutEffect(() => restartParentTapGuard, [restartParentTapGuard]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <TapGuardLayer>{children}</TapGuardLayer>
    </Modal>
  );
}
