import { Modal, type ModalProps } from 'react-native';

/** A transparent modal that covers the system bars and follows rotation. */
export function OverlayModal(props: ModalProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      {...props}
    />
  );
}
