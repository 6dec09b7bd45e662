const ShopScreen = () => null;

export default ShopScreen;
