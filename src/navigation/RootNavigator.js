import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useSelector} from 'react-redux';
import {ROUTES} from '../constants/routes';
import {THEMES} from '../constants/themes';
import {useAdapters} from '../context/RuntimeContext';
import {selectIsReduceMotionEnabled} from '../store/deviceSlice';
import {selectIsConsentAnswered} from '../store/notifications/notificationsSlice';
import {selectIsDisclaimerSeen, selectThemeName} from '../store/settingsSlice';
import BottomTabs from './BottomTabs';
import ErrorBoundary, {renderInErrorBoundary} from './components/ErrorBoundary';
import DeepLinkRouter from './DeepLinkRouter';
import {STACK_SCREENS} from './stackScreens';

const Stack = createStackNavigator();

const renderTabsLayout = ({children}) => (
  <DeepLinkRouter>
    <ErrorBoundary>{children}</ErrorBoundary>
  </DeepLinkRouter>
);

const renderStackLayout = ({children}) => (
  <ErrorBoundary hasBackButton>{children}</ErrorBoundary>
);

const RootStack = () => {
  const isDisclaimerSeen = useSelector(selectIsDisclaimerSeen);
  const isConsentAnswered = useSelector(selectIsConsentAnswered);
  const isReduceMotionEnabled = useSelector(selectIsReduceMotionEnabled);
  const getAnimation = (animation = 'default') =>
    isReduceMotionEnabled ? 'fade' : animation;

  return (
    <Stack.Navigator
      screenLayout={renderInErrorBoundary}
      screenOptions={{
        headerShown: false,
        animation: getAnimation(),
      }}>
      {!isDisclaimerSeen && (
        <Stack.Screen
          name={ROUTES.disclaimer}
          getComponent={() =>
            require('../screens/disclaimer/DisclaimerScreen').default
          }
        />
      )}
      {isDisclaimerSeen && !isConsentAnswered && (
        <Stack.Screen
          name={ROUTES.notificationConsent}
          getComponent={() =>
            require('../screens/notifications/NotificationConsentScreen')
              .default
          }
        />
      )}
      {isDisclaimerSeen && isConsentAnswered && (
        <>
          <Stack.Screen
            name={ROUTES.tabs}
            component={BottomTabs}
            layout={renderTabsLayout}
          />
          {STACK_SCREENS.map(({options, ...screenProps}) => (
            <Stack.Screen
              key={screenProps.name}
              {...screenProps}
              layout={renderStackLayout}
              options={{
                ...options,
                animation: getAnimation(options?.animation),
              }}
            />
          ))}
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
      <RootStack />
    </NavigationContainer>
  );
};

export default RootNavigator;
