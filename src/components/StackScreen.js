import {StyleSheet, View} from 'react-native';
import BackButton from './BackButton';
import HeaderBar from './HeaderBar';

/** The frame of a screen above the tabs: back button, title and optional `actions`. */
const StackScreen = ({title, actions, isModal, children}) => (
  <View style={styles.screen}>
    <HeaderBar leading={<BackButton isModal={isModal} />} title={title}>
      {actions}
    </HeaderBar>
    {children}
  </View>
);

const styles = StyleSheet.create({
  screen: {flex: 1},
});

export default StackScreen;
