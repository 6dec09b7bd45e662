import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AccentHeadline from '../../components/AccentHeadline';
import HealthDisclaimer from '../../components/HealthDisclaimer';
import MenuGroup from '../../components/MenuGroup';
import MenuRow from '../../components/MenuRow';
import QuestionCard from '../../components/QuestionCard';
import ScrollContent from '../../components/ScrollContent';
import StackScreen from '../../components/StackScreen';
import {SPACE} from '../../constants/tokens';
import {useConfig} from '../../context/RuntimeContext';
import {useOpenLink} from '../../hooks/useOpenLink';
import {useToggledIds} from '../../hooks/useToggledIds';

const QUESTION_IDS = [
  'downloads',
  'english',
  'notifications',
  'studio',
  'sharing',
  'signIn',
];

const HelpScreen = () => {
  const {t} = useTranslation();
  const {supportUrl} = useConfig();
  const openLink = useOpenLink();
  const expanded = useToggledIds();

  return (
    <StackScreen title={t('help.title')}>
      <ScrollContent>
        <AccentHeadline i18nKey="help.headline" />
        <View style={styles.questions}>
          {QUESTION_IDS.map(id => (
            <QuestionCard
              key={id}
              question={t(`help.questions.${id}.question`)}
              answer={t(`help.questions.${id}.answer`)}
              isExpanded={expanded.ids.includes(id)}
              onToggle={() => expanded.toggleId(id)}
            />
          ))}
        </View>
        <MenuGroup title={t('more.support')}>
          <MenuRow
            role="link"
            icon="lifebuoy"
            label={t('help.contact')}
            detail={t('help.contactDetail')}
            onPress={() => openLink(supportUrl)}
          />
        </MenuGroup>
        <HealthDisclaimer title={t('help.disclaimerTitle')} />
      </ScrollContent>
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  questions: {gap: SPACE.md},
});

export default HelpScreen;
