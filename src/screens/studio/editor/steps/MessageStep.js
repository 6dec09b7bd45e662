import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {countGraphemes} from 'unicode-segmenter/grapheme';
import {TYPE_SCALE} from '../../../../constants/tokens';
import {useAdapters} from '../../../../context/RuntimeContext';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import {messageEdited} from '../../../../store/studio/studioDraftSlice';
import FieldStep from '../form/FieldStep';
import {isMessageTooLong, MAX_GRAPHEME_COUNT} from '../messageLimits';
import {useClaims} from '../useClaims';
import ClaimWarning from './ClaimWarning';

// In UTF-16 code units. It only bounds a paste: 80 of the longest emoji are shorter.
const INPUT_MAX_LENGTH = 2000;

const splitAtClaims = (message, claims) => {
  const indexes = [0, ...claims.flatMap(({start, end}) => [start, end])];
  return indexes
    .map((start, position) => ({
      text: message.slice(start, indexes[position + 1]),
      isHighlighted: position % 2 === 1,
    }))
    .filter(({text}) => text);
};

const MessageStep = ({editor: {draft, card}, onFocusChange}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useThemedStyles(createStyles);
  const {MultilineInput} = useAdapters();
  const message = draft.messages[draft.type];
  const claims = useClaims(message, card.lang);

  return (
    <FieldStep
      title={t('studio.message.title')}
      note={`${countGraphemes(message)} / ${MAX_GRAPHEME_COUNT}`}
      notice={
        isMessageTooLong(message)
          ? {severity: 'error', text: t('studio.message.tooLong')}
          : null
      }
      warning={
        claims.length > 0 && (
          <ClaimWarning
            phrases={claims.map(({start, end}) => message.slice(start, end))}
          />
        )
      }
      Input={MultilineInput}
      segments={splitAtClaims(message, claims)}
      highlightStyle={styles.claim}
      placeholder={t('studio.message.placeholder')}
      onChangeText={text => dispatch(messageEdited(text))}
      onFocusChange={onFocusChange}
      maxLength={INPUT_MAX_LENGTH}
      enterKeyHint="enter"
      submitBehavior="newline"
      style={styles.input}
    />
  );
};

const createStyles = colors =>
  StyleSheet.create({
    input: {lineHeight: TYPE_SCALE.bodyLarge.lineHeight, paddingVertical: 13},
    claim: {color: colors.tertiary, textDecorationLine: 'underline'},
  });

export default MessageStep;
