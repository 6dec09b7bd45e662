import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../constants/tokens';
import AppText from './AppText';
import Card from './Card';
import Separator from './Separator';

/** A card of rows with separators, under an optional section `title`. */
const MenuGroup = ({title, separatorInset = 64, children}) => (
  <View>
    {title && (
      <AppText
        role="heading"
        variant="labelSmall"
        color="onSurfaceVariant"
        style={styles.title}>
        {title}
      </AppText>
    )}
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Separator style={{marginLeft: separatorInset}} />}
          {row}
        </Fragment>
      ))}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  title: {marginLeft: SPACE.xs, marginBottom: SPACE.sm},
});

export default MenuGroup;
