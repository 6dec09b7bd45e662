import {useSafeAreaInsets} from 'react-native-safe-area-context';
import StackScreen from '../../components/StackScreen';
import EmbeddedWeb from './components/EmbeddedWeb';
import {useAccountPages} from './useAccountPages';

const AccountPageScreen = ({route}) => {
  const insets = useSafeAreaInsets();
  const {title, url} = useAccountPages()[route.params.pageId];
  return (
    <StackScreen title={title} isModal>
      <EmbeddedWeb homeUrl={url} style={{paddingBottom: insets.bottom}} />
    </StackScreen>
  );
};

export default AccountPageScreen;
