import {useIsFocused} from '@react-navigation/native';
import {Modal} from 'react-native';

/**
 * A transparent Modal that shows only while its screen has the focus. It would
 * otherwise cover the screen that a notification or a link opens.
 */
const ScreenModal = ({isVisible, onClose, children}) => {
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isVisible && isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      {children}
    </Modal>
  );
};

export default ScreenModal;
