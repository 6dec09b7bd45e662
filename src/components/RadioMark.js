import Icon from './Icon';

const RadioMark = ({isSelected}) => (
  <Icon
    name={isSelected ? 'check-circle' : 'circle-outline'}
    size={22}
    color={isSelected ? 'primary' : 'outline'}
  />
);

export default RadioMark;
