import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACE} from '../constants/tokens';

/** The scrolling body of a StackScreen, with the screen gutter and the bottom inset. */
const ScrollContent = ({children}) => {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      // Android would scroll to selectable text when it takes the focus.
      scrollsChildToFocus={false}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: insets.bottom + SPACE.lg},
      ]}>
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {gap: SPACE.lg, paddingTop: SPACE.sm, paddingHorizontal: SPACE.lg},
});

export default ScrollContent;
