import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import MenuGroup from '../../components/MenuGroup';
import MenuRow from '../../components/MenuRow';
import ScrollContent from '../../components/ScrollContent';
import StackScreen from '../../components/StackScreen';
import {LANGUAGE_DETAILS} from '../../constants/languages';
import {ROUTES} from '../../constants/routes';
import {useConfig} from '../../context/RuntimeContext';
import {useOpenLink} from '../../hooks/useOpenLink';
import {useUnexpiredDownloads} from '../../hooks/useUnexpiredDownloads';
import {selectAreNotificationsOn} from '../../store/notifications/notificationsSlice';
import {selectLanguage} from '../../store/settingsSlice';
import VersionFooter from './components/VersionFooter';

const MoreScreen = ({navigation}) => {
  const {t} = useTranslation();
  const config = useConfig();
  const openLink = useOpenLink();
  const language = useSelector(selectLanguage);
  const areNotificationsOn = useSelector(selectAreNotificationsOn);
  const downloadCount = useUnexpiredDownloads().length;

  return (
    <StackScreen title={t('more.title')}>
      <ScrollContent>
        <MenuGroup title={t('more.yourApp')}>
          <MenuRow
            icon="translate"
            label={t('language.title')}
            value={LANGUAGE_DETAILS[language].nativeName}
            onPress={() => navigation.navigate(ROUTES.language)}
          />
          <MenuRow
            icon="bell-outline"
            label={t('more.notifications')}
            value={areNotificationsOn ? t('more.on') : t('more.off')}
            onPress={() => navigation.navigate(ROUTES.notifications)}
          />
          <MenuRow
            icon="tray-arrow-down"
            label={t('downloads.title')}
            value={downloadCount > 0 ? String(downloadCount) : null}
            onPress={() => navigation.navigate(ROUTES.downloads)}
          />
        </MenuGroup>
        <MenuGroup title={t('more.discover')}>
          <MenuRow
            icon="chat-question-outline"
            label={t('advice.title')}
            onPress={() => navigation.navigate(ROUTES.advice)}
          />
          <MenuRow
            role="link"
            icon="account-plus-outline"
            label={t('more.registration')}
            onPress={() => openLink(config.registrationUrl)}
          />
          <MenuRow
            role="link"
            icon="presentation-play"
            label={t('more.presentations')}
            onPress={() => openLink(config.presentationsUrl)}
          />
          <MenuRow
            role="link"
            icon="book-open-page-variant-outline"
            label={t('more.catalog')}
            onPress={() => openLink(config.catalogUrl)}
          />
        </MenuGroup>
        <MenuGroup title={t('more.support')}>
          <MenuRow
            icon="lifebuoy"
            label={t('help.title')}
            onPress={() => navigation.navigate(ROUTES.help)}
          />
          <MenuRow
            icon="shield-account-outline"
            label={t('more.profileManagement')}
            detail={t('more.profileManagementDetail')}
            onPress={() => navigation.navigate(ROUTES.profileManagement)}
          />
        </MenuGroup>
        <VersionFooter />
      </ScrollContent>
    </StackScreen>
  );
};

export default MoreScreen;
