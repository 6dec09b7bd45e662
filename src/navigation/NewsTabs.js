import {createMaterialTopTabNavigator} from '@react-navigation/material-top-tabs';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../constants/routes';
import CalendarScreen from '../screens/calendar/CalendarScreen';
import NewsScreen from '../screens/news/NewsScreen';
import TopTabBar from './components/TopTabBar';

const Tabs = createMaterialTopTabNavigator();

const renderTabBar = props => <TopTabBar {...props} />;

const NewsTabs = () => {
  const {t} = useTranslation();
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{lazy: true}}>
      <Tabs.Screen
        name={ROUTES.news}
        component={NewsScreen}
        options={{title: t('tabs.news')}}
      />
      <Tabs.Screen
        name={ROUTES.calendar}
        component={CalendarScreen}
        options={{title: t('tabs.calendar')}}
      />
    </Tabs.Navigator>
  );
};

export default NewsTabs;
