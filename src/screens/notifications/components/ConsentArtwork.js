import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import appIconImage from '../../../assets/appIcon.png';
import sunriseImage from '../../../assets/sunrise.jpg';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {buildArchStyle} from '../../../utils/buildArchStyle';

const SampleText = props => (
  <AppText allowFontScaling={false} numberOfLines={1} {...props} />
);

/** An illustration of a notification. It takes most of the screen's free height. */
const ConsentArtwork = () => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const [archStyle, setArchStyle] = useState(null);

  const handleLayout = ({nativeEvent: {layout}}) => {
    const width = Math.min(layout.width - 2 * SPACE.xl, layout.height);
    setArchStyle(buildArchStyle(width, layout.height, CORNER.xl));
  };

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.artwork}>
      {archStyle && (
        <View style={[styles.arch, archStyle]}>
          <Image source={sunriseImage} style={styles.photo} />
        </View>
      )}
      <Card style={styles.notification}>
        <Image source={appIconImage} style={styles.appIcon} />
        <View style={styles.flexible}>
          <View style={styles.titleRow}>
            <SampleText variant="titleMedium" style={styles.flexible}>
              {t('notifications.consent.sampleTitle')}
            </SampleText>
            <SampleText variant="bodySmall" color="onSurfaceVariant">
              {t('notifications.consent.sampleTime')}
            </SampleText>
          </View>
          <SampleText variant="bodyMedium" color="onSurfaceVariant">
            {t('notifications.consent.sampleText')}
          </SampleText>
        </View>
      </Card>
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    artwork: {
      flexGrow: 5,
      justifyContent: 'flex-end',
      minHeight: 170,
      maxHeight: 384,
      paddingBottom: SPACE.xxl,
    },
    arch: {
      position: 'absolute',
      top: 0,
      alignSelf: 'center',
      overflow: 'hidden',
    },
    photo: {width: '100%', height: '100%'},
    notification: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      padding: SPACE.md,
      backgroundColor: colors.elevation.level4,
    },
    appIcon: {width: 44, height: 44, borderRadius: CORNER.md},
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.sm,
      marginBottom: 2,
    },
    flexible: {flex: 1},
  });

export default ConsentArtwork;
