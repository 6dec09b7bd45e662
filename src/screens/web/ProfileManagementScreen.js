const ProfileManagementScreen = () => null;

export default ProfileManagementScreen;
