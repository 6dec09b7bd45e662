import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {TYPE_SCALE} from '../../../constants/tokens';
import {
  draftEdited,
  MESSAGE_MAX_LENGTH,
} from '../../../store/studio/studioDraftSlice';
import FieldStep from './FieldStep';

const MessageStep = ({message, onFocusChange}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return (
    <FieldStep
      number={5}
      title={t('studio.message.title')}
      note={`${message.length} / ${MESSAGE_MAX_LENGTH}`}
      placeholder={t('studio.message.placeholder')}
      value={message}
      onChangeText={text => dispatch(draftEdited({message: text}))}
      onFocusChange={onFocusChange}
      maxLength={MESSAGE_MAX_LENGTH}
      multiline
      style={styles.input}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    minHeight: 68,
    lineHeight: TYPE_SCALE.bodyLarge.lineHeight,
    verticalAlign: 'top',
  },
});

export default MessageStep;
