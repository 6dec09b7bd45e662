const AccountPageScreen = () => null;

export default AccountPageScreen;
