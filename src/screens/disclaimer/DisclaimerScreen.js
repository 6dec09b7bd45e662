import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import AccentHeadline from '../../components/AccentHeadline';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import HealthDisclaimer from '../../components/HealthDisclaimer';
import LeafMark from '../../components/LeafMark';
import Sprig from '../../components/Sprig';
import {CORNER, SPACE} from '../../constants/tokens';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {disclaimerAccepted} from '../../store/settingsSlice';

// The artwork takes the height that the text and the button leave.
const MIN_ARTWORK_HEIGHT = 110;
const MAX_ARTWORK_HEIGHT = 320;

const DisclaimerScreen = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useThemedStyles(createStyles);
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const [artworkHeight, setArtworkHeight] = useState(0);

  return (
    <>
      <ScrollView bounces={false} contentContainerStyle={styles.screen}>
        <View
          onLayout={({nativeEvent}) =>
            setArtworkHeight(nativeEvent.layout.height)
          }
          style={[styles.artwork, {width: artworkHeight}]}>
          <View style={styles.circle} />
          <View style={styles.sprig}>
            <Sprig width={artworkHeight * 1.2} />
          </View>
        </View>
        <View style={styles.content}>
          <LeafMark size={48} fill={colors.primary} />
          <AccentHeadline i18nKey="disclaimer.title" variant="displaySmall" />
          <AppText color="onSurfaceVariant" style={styles.subtitle}>
            {t('disclaimer.subtitle')}
          </AppText>
          <HealthDisclaimer />
        </View>
      </ScrollView>
      <Button
        label={t('disclaimer.accept')}
        onPress={() => dispatch(disclaimerAccepted())}
        style={[styles.button, {marginBottom: insets.bottom + SPACE.md}]}
      />
    </>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    screen: {flexGrow: 1, justifyContent: 'space-between'},
    artwork: {
      flexGrow: 1,
      alignSelf: 'flex-end',
      minHeight: MIN_ARTWORK_HEIGHT,
      maxHeight: MAX_ARTWORK_HEIGHT,
      marginBottom: -SPACE.xxl,
    },
    circle: {
      position: 'absolute',
      left: '6%',
      bottom: 0,
      width: '126%',
      height: '126%',
      borderRadius: CORNER.pill,
      backgroundColor: colors.secondaryContainer,
    },
    sprig: {position: 'absolute', top: 0, right: 0},
    content: {
      gap: SPACE.sm,
      paddingBottom: SPACE.md,
      paddingHorizontal: SPACE.xl,
    },
    subtitle: {marginBottom: SPACE.lg},
    button: {marginTop: SPACE.md, marginHorizontal: SPACE.xl},
  });

export default DisclaimerScreen;
