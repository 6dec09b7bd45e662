import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '../../components/Button';
import {ROUTES} from '../../constants/routes';
import {BAR_HEIGHT, SPACE} from '../../constants/tokens';
import AppearanceSteps from './components/AppearanceSteps';
import MemberIdStep from './components/MemberIdStep';
import MessageStep from './components/MessageStep';
import PhotoStep from './components/PhotoStep';
import PreviewPanel from './components/PreviewPanel';
import PreviewStrip from './components/PreviewStrip';
import ProductsStep from './components/ProductsStep';
import SubdomainStep from './components/SubdomainStep';
import TypeStep from './components/TypeStep';
import {useEditorScroll} from './useEditorScroll';
import {useStudioEditor} from './useStudioEditor';

const StudioScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const editor = useStudioEditor();
  const {scrollViewProps, contentRef, isStripVisible, handleFocusChange} =
    useEditorScroll();

  const openExport = () => {
    Keyboard.dismiss();
    navigation.navigate(ROUTES.cardExport, {card: editor.card});
  };

  return (
    <KeyboardAvoidingView
      // Android 15 no longer resizes the window, so both platforms need padding.
      behavior="padding"
      keyboardVerticalOffset={insets.top + BAR_HEIGHT}
      style={styles.screen}>
      <ScrollView
        testID="studio-editor"
        keyboardShouldPersistTaps="handled"
        {...scrollViewProps}>
        <View ref={contentRef} style={styles.content}>
          <PreviewPanel editor={editor} onOpen={openExport} />
          <TypeStep type={editor.draft.type} />
          <MemberIdStep editor={editor} onFocusChange={handleFocusChange} />
          <SubdomainStep editor={editor} onFocusChange={handleFocusChange} />
          <PhotoStep editor={editor} />
          <MessageStep
            message={editor.draft.message}
            onFocusChange={handleFocusChange}
          />
          <ProductsStep editor={editor} />
          <AppearanceSteps draft={editor.draft} />
          <Button
            label={t('studio.preview.openAndShare')}
            isDisabled={!editor.canExport}
            onPress={openExport}
          />
        </View>
      </ScrollView>
      {isStripVisible && <PreviewStrip editor={editor} onOpen={openExport} />}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {
    gap: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.xl,
  },
});

export default StudioScreen;
