const CardExportScreen = () => null;

export default CardExportScreen;
