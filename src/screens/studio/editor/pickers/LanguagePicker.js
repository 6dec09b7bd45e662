import {ScrollView, StyleSheet} from 'react-native';
import LanguageGroup from '../../../../components/LanguageGroup';
import {SPACE} from '../../../../constants/tokens';

const LanguagePicker = ({selectedCode, onSelect}) => (
  <ScrollView contentContainerStyle={styles.content}>
    <LanguageGroup selectedCode={selectedCode} onSelect={onSelect} />
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACE.lg},
});

export default LanguagePicker;
