const StudioScreen = () => null;

export default StudioScreen;
