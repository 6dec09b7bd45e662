import {finishLoad} from '../../../../test/support/nativeWebView';
import {openTab} from '../../../../test/support/user';

export const openShop = async app => {
  await app.launch();
  await openTab('Shop');
};

export const openLoadedShop = async app => {
  await openShop(app);
  await finishLoad('https://shop.example/');
};
