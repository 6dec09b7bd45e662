import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AccentHeadline from '../../components/AccentHeadline';
import AppText from '../../components/AppText';
import MenuGroup from '../../components/MenuGroup';
import MenuRow from '../../components/MenuRow';
import Notice from '../../components/Notice';
import ScrollContent from '../../components/ScrollContent';
import StackScreen from '../../components/StackScreen';
import {ROUTES} from '../../constants/routes';
import {SPACE} from '../../constants/tokens';
import {useAccountPages} from './useAccountPages';

const ProfileManagementScreen = ({navigation}) => {
  const {t} = useTranslation();
  const pages = useAccountPages();

  return (
    <StackScreen title={t('more.profileManagement')}>
      <ScrollContent>
        <View style={styles.introduction}>
          <AccentHeadline i18nKey="web.account.headline" />
          <AppText color="onSurfaceVariant">{t('web.account.intro')}</AppText>
        </View>
        <MenuGroup>
          {Object.entries(pages).map(([pageId, {icon, title, detail}]) => (
            <MenuRow
              key={pageId}
              icon={icon}
              label={title}
              detail={detail}
              onPress={() => navigation.navigate(ROUTES.accountPage, {pageId})}
            />
          ))}
        </MenuGroup>
        <Notice icon="lock-outline" text={t('web.account.passwordNote')} />
      </ScrollContent>
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  introduction: {gap: SPACE.sm},
});

export default ProfileManagementScreen;
