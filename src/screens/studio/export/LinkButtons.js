import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import {useLinkActions} from './useLinkActions';

/** "Share link", which first calls `onExport`, and "Show code". */
const LinkButtons = ({card, onExport}) => {
  const {shareLinkAction, showCodeAction} = useLinkActions(card);

  const shareLink = async () => {
    await onExport();
    await shareLinkAction.onPress();
  };

  return (
    <View style={styles.buttons}>
      <Button
        variant="text"
        isCompact
        {...shareLinkAction}
        onPress={shareLink}
      />
      <Button variant="text" isCompact {...showCodeAction} />
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});

export default LinkButtons;
