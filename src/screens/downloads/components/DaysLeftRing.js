import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {Circle} from 'react-native-svg';
import AppText from '../../../components/AppText';
import {DOWNLOAD_LIFETIME_DAYS} from '../../../utils/downloadExpiry';

const SIZE = 52;
const STROKE_WIDTH = 3;
const CENTER = SIZE / 2;
const CIRCLE = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

const DaysLeftRing = ({daysLeft, color}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const arcLength = (CIRCUMFERENCE * daysLeft) / DOWNLOAD_LIFETIME_DAYS;

  return (
    <View style={styles.ring}>
      <Svg
        aria-hidden
        width={SIZE}
        height={SIZE}
        style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE} stroke={colors.outlineVariant} />
        <Circle
          {...CIRCLE}
          stroke={colors[color]}
          strokeDasharray={[arcLength, CIRCUMFERENCE]}
          strokeLinecap="round"
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <AppText variant="labelLarge" allowFontScaling={false}>
        {daysLeft}
      </AppText>
      <AppText
        color="onSurfaceVariant"
        allowFontScaling={false}
        style={styles.unit}>
        {t('downloads.dayUnit', {count: daysLeft})}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unit: {marginTop: -4, marginBottom: 2, fontSize: 10, lineHeight: 13},
});

export default DaysLeftRing;
