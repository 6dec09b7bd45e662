import {Text} from 'react-native';
import {useGuardedPress} from '../../../hooks/useGuardedPress';

const LinkText = ({onPress, ...textProps}) => {
  const handlePress = useGuardedPress(onPress);
  return <Text role="link" onPress={handlePress} {...textProps} />;
};

export default LinkText;
