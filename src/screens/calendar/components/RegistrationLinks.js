import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import {SPACE} from '../../../constants/tokens';
import {useOpenLink} from '../../../hooks/useOpenLink';

const RegistrationLinks = ({links, isPrimary}) => {
  const openLink = useOpenLink();
  const firstLinkVariant = isPrimary ? 'filled' : 'tonal';

  if (links.length === 0) {
    return null;
  }
  return (
    <View style={styles.links}>
      {links.map(({label, url}, index) => (
        <Button
          key={index}
          role="link"
          label={label}
          icon="open-in-new"
          variant={index === 0 ? firstLinkVariant : 'outlined'}
          isCompact
          onPress={() => openLink(url)}
          style={styles.link}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    marginTop: SPACE.xs,
  },
  link: {flexGrow: 1},
});

export default RegistrationLinks;
