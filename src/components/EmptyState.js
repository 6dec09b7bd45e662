import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {CORNER, SPACE} from '../constants/tokens';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useThemedStyles} from '../hooks/useThemedStyles';
import {buildArchStyle} from '../utils/buildArchStyle';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import LeafMark from './LeafMark';

// In less height, the artwork would push the button out of view.
const ARTWORK_MIN_HEIGHT = 370;

/** Fills its parent. `action` holds the props of its one Button. */
const EmptyState = ({icon, title, text, action}) => {
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const {fontScale} = useWindowDimensions();
  const [height, setHeight] = useState(Infinity);
  useAnnouncement(title);

  return (
    <ScrollView
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}>
      {height >= ARTWORK_MIN_HEIGHT * fontScale && (
        <View style={styles.outline}>
          <View style={styles.arch}>
            <Icon name={icon} size={40} color="primary" />
          </View>
          <LeafMark size={36} fill={colors.secondary} style={styles.leaf} />
        </View>
      )}
      <AppText role="heading" variant="headlineMedium" style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.text}>
        {text}
      </AppText>
      <Button variant="tonal" isCompact {...action} />
    </ScrollView>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACE.xxl,
      paddingVertical: SPACE.lg,
    },
    outline: {
      ...buildArchStyle(110, 130, CORNER.xl),
      padding: 6,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
    },
    arch: {
      ...buildArchStyle(96, 116, CORNER.lg),
      alignItems: 'center',
      justifyContent: 'center',
      paddingTop: SPACE.sm,
      backgroundColor: colors.secondaryContainer,
    },
    leaf: {position: 'absolute', top: 2, right: -14},
    title: {alignSelf: 'stretch', marginTop: SPACE.xl, textAlign: 'center'},
    text: {
      alignSelf: 'stretch',
      marginTop: SPACE.sm,
      marginBottom: SPACE.xl,
      textAlign: 'center',
    },
  });

export default EmptyState;
