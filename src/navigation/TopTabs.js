import {createMaterialTopTabNavigator} from '@react-navigation/material-top-tabs';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../constants/routes';
import {renderInErrorBoundary} from './components/ErrorBoundary';
import TopTabBar from './components/TopTabBar';

const Tabs = createMaterialTopTabNavigator();

const NAVIGATOR_PROPS = {
  tabBar: props => <TopTabBar {...props} />,
  screenLayout: renderInErrorBoundary,
  screenOptions: {lazy: true},
};

export const NewsTabs = () => {
  const {t} = useTranslation();
  return (
    <Tabs.Navigator {...NAVIGATOR_PROPS}>
      <Tabs.Screen
        name={ROUTES.news}
        getComponent={() => require('../screens/news/NewsScreen').default}
        options={{title: t('tabs.news')}}
      />
      <Tabs.Screen
        name={ROUTES.calendar}
        getComponent={() =>
          require('../screens/calendar/CalendarScreen').default
        }
        options={{title: t('tabs.calendar')}}
      />
    </Tabs.Navigator>
  );
};

export const StudioTabs = () => {
  const {t} = useTranslation();
  return (
    <Tabs.Navigator {...NAVIGATOR_PROPS}>
      <Tabs.Screen
        name={ROUTES.cardEditor}
        getComponent={() =>
          require('../screens/studio/editor/CardEditorScreen').default
        }
        options={{title: t('tabs.create')}}
      />
      <Tabs.Screen
        name={ROUTES.myCards}
        getComponent={() =>
          require('../screens/studio/myCards/MyCardsScreen').default
        }
        options={{title: t('tabs.myCards')}}
      />
    </Tabs.Navigator>
  );
};
