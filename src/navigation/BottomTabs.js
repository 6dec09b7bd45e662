import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {BRAND_NAME} from '../constants/brand';
import {ROUTES} from '../constants/routes';
import BottomTabBar from './components/BottomTabBar';
import {renderInErrorBoundary} from './components/ErrorBoundary';
import TopBar from './components/TopBar';
import {NewsTabs, StudioTabs} from './TopTabs';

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
      screenLayout={renderInErrorBoundary}
      screenOptions={{header: renderHeader}}>
      <Tabs.Screen
        name={ROUTES.newsTab}
        component={NewsTabs}
        options={{title: t('tabs.news'), headerTitle: BRAND_NAME}}
      />
      <Tabs.Screen
        name={ROUTES.testimonials}
        getComponent={() =>
          require('../screens/testimonials/TestimonialsScreen').default
        }
        options={{title: t('tabs.testimonials')}}
      />
      <Tabs.Screen
        name={ROUTES.shop}
        getComponent={() => require('../screens/web/ShopScreen').default}
        options={{title: t('tabs.shop')}}
      />
      <Tabs.Screen
        name={ROUTES.office}
        getComponent={() => require('../screens/web/OfficeScreen').default}
        options={{title: t('tabs.office')}}
      />
      <Tabs.Screen
        name={ROUTES.studio}
        component={StudioTabs}
        options={{title: t('tabs.studio')}}
      />
    </Tabs.Navigator>
  );
};

export default BottomTabs;
