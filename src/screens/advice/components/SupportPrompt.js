import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AccentHeadline from '../../../components/AccentHeadline';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import LeafDivider from '../../../components/LeafDivider';
import {SPACE} from '../../../constants/tokens';
import {useConfig} from '../../../context/RuntimeContext';
import {useOpenLink} from '../../../hooks/useOpenLink';

const SupportPrompt = ({style}) => {
  const {t} = useTranslation();
  const {supportUrl} = useConfig();
  const openLink = useOpenLink();

  return (
    <View style={style}>
      <LeafDivider />
      <AccentHeadline
        i18nKey="advice.askTitle"
        variant="headlineSmall"
        style={styles.title}
      />
      <AppText
        variant="bodyMedium"
        color="onSurfaceVariant"
        style={styles.text}>
        {t('advice.askText')}
      </AppText>
      <Button
        role="link"
        label={t('advice.ask')}
        icon="chat-question-outline"
        isCompact
        onPress={() => openLink(supportUrl)}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  title: {marginTop: 20, textAlign: 'center'},
  text: {marginTop: SPACE.xs, textAlign: 'center'},
  button: {alignSelf: 'center', marginTop: SPACE.lg},
});

export default SupportPrompt;
