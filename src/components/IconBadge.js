import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {CORNER} from '../constants/tokens';
import Icon from './Icon';

const IconBadge = ({name, size = 36, isFilled = false}) => {
  const {colors} = useTheme();
  const backgroundColor = isFilled ? colors.primary : colors.primaryContainer;
  return (
    <View style={[styles.badge, {width: size, height: size, backgroundColor}]}>
      <Icon name={name} color={isFilled ? 'onPrimary' : 'primary'} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
  },
});

export default IconBadge;
