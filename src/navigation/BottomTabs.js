import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {BRAND_NAME} from '../constants/brand';
import {ROUTES} from '../constants/routes';
import StudioScreen from '../screens/studio/StudioScreen';
import TestimonialsScreen from '../screens/testimonials/TestimonialsScreen';
import OfficeScreen from '../screens/web/OfficeScreen';
import ShopScreen from '../screens/web/ShopScreen';
import BottomTabBar from './components/BottomTabBar';
import TopBar from './components/TopBar';
import NewsTabs from './NewsTabs';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <BottomTabBar {...props} />;

const renderHeader = ({options}) => (
  <TopBar title={options.headerTitle ?? options.title} />
);

const BottomTabs = () => {
  const {t} = useTranslation();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{header: renderHeader}}>
      <Tabs.Screen
        name={ROUTES.newsTab}
        component={NewsTabs}
        options={{title: t('tabs.news'), headerTitle: BRAND_NAME}}
      />
      <Tabs.Screen
        name={ROUTES.testimonials}
        component={TestimonialsScreen}
        options={{title: t('tabs.testimonials')}}
      />
      <Tabs.Screen
        name={ROUTES.shop}
        component={ShopScreen}
        options={{title: t('tabs.shop')}}
      />
      <Tabs.Screen
        name={ROUTES.office}
        component={OfficeScreen}
        options={{title: t('tabs.office')}}
      />
      <Tabs.Screen
        name={ROUTES.studio}
        component={StudioScreen}
        options={{title: t('tabs.studio')}}
      />
    </Tabs.Navigator>
  );
};

export default BottomTabs;
