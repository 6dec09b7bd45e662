import {useEffect} from 'react';
import {useConfig} from '../../context/RuntimeContext';
import {joinUrl} from '../../utils/urls';
import EmbeddedWeb from './components/EmbeddedWeb';

/** The optional route param `shopPath` opens a product. */
const ShopScreen = ({navigation, route}) => {
  const {shopUrl} = useConfig();
  const shopPath = route.params?.shopPath;

  // Once cleared, the same `shopPath` is a change again and reopens the product.
  useEffect(() => {
    if (shopPath) {
      navigation.setParams({shopPath: undefined});
    }
  }, [navigation, shopPath]);

  return (
    <EmbeddedWeb
      homeUrl={shopUrl}
      linkUrl={shopPath ? joinUrl(shopUrl, shopPath) : undefined}
    />
  );
};

export default ShopScreen;
