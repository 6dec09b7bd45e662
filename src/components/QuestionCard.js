import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {READER_TYPE, SPACE} from '../constants/tokens';
import {selectFontSize} from '../store/settingsSlice';
import AppText from './AppText';
import Card from './Card';
import FadeIn from './FadeIn';
import IconBadge from './IconBadge';
import Separator from './Separator';
import Touchable from './Touchable';

/** A question that expands to its answer, in the reader's font size. */
const QuestionCard = ({question, detail, answer, isExpanded, onToggle}) => {
  const fontSize = useSelector(selectFontSize);
  return (
    <Card>
      <Touchable
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}>
        <View style={styles.texts}>
          <AppText
            variant="titleMedium"
            style={fontSize === 'l' && styles.largeQuestion}>
            {question}
          </AppText>
          {detail && (
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {detail}
            </AppText>
          )}
        </View>
        <IconBadge
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={28}
          isFilled={isExpanded}
        />
      </Touchable>
      {isExpanded && (
        <FadeIn style={styles.answer}>
          <Separator />
          <AppText selectable style={READER_TYPE[fontSize].body}>
            {answer}
          </AppText>
        </FadeIn>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    padding: SPACE.lg,
  },
  texts: {flex: 1, gap: SPACE.xs},
  largeQuestion: {fontSize: READER_TYPE.l.body.fontSize, lineHeight: 28},
  answer: {
    gap: SPACE.md,
    marginTop: -SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.lg,
  },
});

export default QuestionCard;
