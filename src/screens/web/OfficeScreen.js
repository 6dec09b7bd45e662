const OfficeScreen = () => null;

export default OfficeScreen;
