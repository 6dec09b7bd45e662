import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import FadeIn from '../../../components/FadeIn';
import RoundButton from '../../../components/RoundButton';
import {SPACE} from '../../../constants/tokens';
import {useAnnouncement} from '../../../hooks/useAnnouncement';

/** Appears after a tap on the active tab, which by itself must not discard a checkout. */
const StartPageOffer = ({onAccept}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  useAnnouncement(isVisible ? t('web.startPage') : null);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = navigation.addListener('tabPress', () =>
        setIsVisible(true),
      );
      return () => {
        unsubscribe();
        setIsVisible(false);
      };
    }, [navigation]),
  );

  const acceptOffer = () => {
    setIsVisible(false);
    onAccept();
  };

  if (!isVisible) {
    return null;
  }
  return (
    <FadeIn style={styles.bar}>
      <Button
        label={t('web.startPage')}
        icon="home-outline"
        isCompact
        onPress={acceptOffer}
        style={styles.button}
      />
      <RoundButton
        label={t('common.close')}
        icon="close"
        onPress={() => setIsVisible(false)}
      />
    </FadeIn>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  button: {flex: 1},
});

export default StartPageOffer;
