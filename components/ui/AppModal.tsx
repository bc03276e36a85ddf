import { Modal, Platform, StyleSheet, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ModalToastHost } from './ToastHost';

/** On Android a modal is a window of its own, outside the app's gesture root and above its toasts. */
export function AppModal({ children, ...modalProps }: ModalProps) {
  return (
    <Modal statusBarTranslucent navigationBarTranslucent {...modalProps}>
      <GestureHandlerRootView style={styles.root}>
        {children}
        {/* On iOS, sonner-native draws in an overlay above all modals. */}
        {Platform.OS !== 'ios' && <ModalToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
