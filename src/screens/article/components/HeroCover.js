import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import RemoteImage from '../../../components/RemoteImage';
import {ROUTES} from '../../../constants/routes';
import {CORNER, PALETTES, SPACE} from '../../../constants/tokens';
import {useGuardedPress} from '../../../hooks/useGuardedPress';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

const COVER_HEIGHT = 340;
const GRADIENT_HEIGHT = 120;
export const HERO_VISIBLE_HEIGHT = COVER_HEIGHT - CORNER.xl;

/** The cover behind the toolbar, darkened at the top for the status bar. */
const HeroCover = ({summary, onLoad}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();

  const openPhotoViewer = useGuardedPress(() =>
    navigation.navigate(ROUTES.photoViewer, {
      photos: [
        {
          url: summary.coverUrl,
          displayUrl: summary.coverDisplayUrl,
          caption: summary.title,
        },
      ],
    }),
  );

  return (
    <Pressable
      role="button"
      aria-label={t('media.enlargePhoto')}
      onPress={openPhotoViewer}
      style={styles.hero}>
      <RemoteImage
        url={summary.coverDisplayUrl}
        onLoad={onLoad}
        style={styles.cover}
      />
      <Svg
        aria-hidden
        width="100%"
        height={GRADIENT_HEIGHT}
        style={styles.gradient}>
        <Defs>
          <LinearGradient id="coverShade" x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset="0"
              stopColor={PALETTES.dark.background}
              stopOpacity={0.72}
            />
            <Stop
              offset="1"
              stopColor={PALETTES.dark.background}
              stopOpacity={0}
            />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#coverShade)" />
      </Svg>
      <View style={styles.bodyEdge} />
    </Pressable>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    hero: {marginBottom: -SPACE.sm},
    cover: {height: COVER_HEIGHT},
    gradient: {position: 'absolute'},
    bodyEdge: {
      height: CORNER.xl,
      marginTop: -CORNER.xl,
      borderTopLeftRadius: CORNER.xl,
      borderTopRightRadius: CORNER.xl,
      backgroundColor: colors.background,
    },
  });

export default HeroCover;
