import { Modal } from 'react-native';

/** A transparent modal layer that covers the system bars and follows the device orientation. */
export function FullScreenModal({ onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
