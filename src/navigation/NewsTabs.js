import {createMaterialTopTabNavigator} from '@react-navigation/material-top-tabs';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../constants/routes';
import {renderInErrorBoundary} from './components/ErrorBoundary';
import TopTabBar from './components/TopTabBar';

const Tabs = createMaterialTopTabNavigator();

const renderTabBar = props => <TopTabBar {...props} />;

const NewsTabs = () => {
  const {t} = useTranslation();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderInErrorBoundary}
      screenOptions={{lazy: true}}>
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

export default NewsTabs;
