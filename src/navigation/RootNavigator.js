import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import ErrorBoundary from '../components/ErrorBoundary';
import {ROUTES} from '../constants/routes';
import {THEMES} from '../constants/themes';
import {useAdapters} from '../context/RuntimeContext';
import AdviceScreen from '../screens/advice/AdviceScreen';
import ArticleScreen from '../screens/article/ArticleScreen';
import DisclaimerScreen from '../screens/disclaimer/DisclaimerScreen';
import DownloadsScreen from '../screens/downloads/DownloadsScreen';
import HelpScreen from '../screens/more/HelpScreen';
import LanguageScreen from '../screens/more/LanguageScreen';
import MoreScreen from '../screens/more/MoreScreen';
import NotificationConsentScreen from '../screens/notifications/NotificationConsentScreen';
import NotificationsScreen from '../screens/notifications/NotificationsScreen';
import PhotoViewerScreen from '../screens/photoViewer/PhotoViewerScreen';
import CardExportScreen from '../screens/studio/CardExportScreen';
import TestimonialScreen from '../screens/testimonials/TestimonialScreen';
import AccountPageScreen from '../screens/web/AccountPageScreen';
import ProfileManagementScreen from '../screens/web/ProfileManagementScreen';
import {selectIsReduceMotionEnabled} from '../store/deviceSlice';
import {selectIsConsentAnswered} from '../store/notifications/notificationsSlice';
import {selectIsDisclaimerSeen, selectThemeName} from '../store/settingsSlice';
import BottomTabs from './BottomTabs';
import NotificationRouter from './NotificationRouter';

const Stack = createStackNavigator();

// Navigating to another item opens a new screen instead of reusing the current one.
const getItemId = ({params}) => params?.id;

const renderTabsLayout = ({children}) => (
  <NotificationRouter>{children}</NotificationRouter>
);

const RootStack = () => {
  const isDisclaimerSeen = useSelector(selectIsDisclaimerSeen);
  const isConsentAnswered = useSelector(selectIsConsentAnswered);
  const isReduceMotionEnabled = useSelector(selectIsReduceMotionEnabled);
  const getAnimation = animation =>
    isReduceMotionEnabled ? 'fade' : animation;

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: getAnimation('default'),
        cardStyle: styles.card,
      }}>
      {!isDisclaimerSeen && (
        <Stack.Screen name={ROUTES.disclaimer} component={DisclaimerScreen} />
      )}
      {isDisclaimerSeen && !isConsentAnswered && (
        <Stack.Screen
          name={ROUTES.notificationConsent}
          component={NotificationConsentScreen}
        />
      )}
      {isDisclaimerSeen && isConsentAnswered && (
        <>
          <Stack.Screen
            name={ROUTES.tabs}
            component={BottomTabs}
            layout={renderTabsLayout}
          />
          <Stack.Screen
            name={ROUTES.article}
            component={ArticleScreen}
            getId={getItemId}
          />
          <Stack.Screen
            name={ROUTES.testimonial}
            component={TestimonialScreen}
          />
          <Stack.Screen name={ROUTES.more} component={MoreScreen} />
          <Stack.Screen name={ROUTES.language} component={LanguageScreen} />
          <Stack.Screen
            name={ROUTES.notifications}
            component={NotificationsScreen}
          />
          <Stack.Screen name={ROUTES.downloads} component={DownloadsScreen} />
          <Stack.Screen
            name={ROUTES.advice}
            component={AdviceScreen}
            getId={getItemId}
          />
          <Stack.Screen name={ROUTES.help} component={HelpScreen} />
          <Stack.Screen
            name={ROUTES.profileManagement}
            component={ProfileManagementScreen}
          />
          <Stack.Screen
            name={ROUTES.accountPage}
            component={AccountPageScreen}
          />
          <Stack.Screen
            name={ROUTES.photoViewer}
            component={PhotoViewerScreen}
            options={{animation: 'fade', gestureEnabled: false}}
          />
          <Stack.Screen
            name={ROUTES.cardExport}
            component={CardExportScreen}
            options={{animation: getAnimation('slide_from_bottom')}}
          />
        </>
      )}
    </Stack.Navigator>
  );
};

const RootNavigator = () => {
  const {splashScreen} = useAdapters();
  const themeName = useSelector(selectThemeName);
  return (
    <NavigationContainer
      theme={THEMES[themeName].navigation}
      onReady={() => splashScreen.hide()}>
      <ErrorBoundary>
        <RootStack />
      </ErrorBoundary>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  card: {flex: 1},
});

export default RootNavigator;
