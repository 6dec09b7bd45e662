import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AccentHeadline from '../../components/AccentHeadline';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import MenuGroup from '../../components/MenuGroup';
import MenuRow from '../../components/MenuRow';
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
        <View style={styles.note}>
          <Icon name="lock-outline" size={16} color="onSurfaceVariant" />
          <AppText
            variant="bodyMedium"
            color="onSurfaceVariant"
            style={styles.noteText}>
            {t('web.account.passwordNote')}
          </AppText>
        </View>
      </ScrollContent>
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  introduction: {gap: SPACE.sm},
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: SPACE.xs,
  },
  noteText: {flex: 1},
});

export default ProfileManagementScreen;
