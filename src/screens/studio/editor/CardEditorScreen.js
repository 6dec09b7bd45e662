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
import Button from '../../../components/Button';
import {ROUTES} from '../../../constants/routes';
import {BAR_HEIGHT, SPACE, TOP_TAB_BAR_HEIGHT} from '../../../constants/tokens';
import {getProductsNotice, getProfileNotice} from './cardNotices';
import PreviewPanel from './preview/PreviewPanel';
import PreviewStrip from './preview/PreviewStrip';
import AppearanceSteps from './steps/AppearanceSteps';
import ContactSteps from './steps/ContactSteps';
import ContentRows from './steps/ContentRows';
import IdentitySteps from './steps/IdentitySteps';
import MessageStep from './steps/MessageStep';
import TypeStep from './steps/TypeStep';
import {useEditorScroll} from './useEditorScroll';
import {useStudioEditor} from './useStudioEditor';

const CardEditorScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const editor = useStudioEditor();
  const {card} = editor;
  const {scrollViewProps, contentRef, isStripVisible, handleFocusChange} =
    useEditorScroll();

  const openExport = () => {
    Keyboard.dismiss();
    navigation.navigate(ROUTES.cardExport, {
      card,
      notices: [getProfileNotice(card, t), getProductsNotice(editor, t)].filter(
        Boolean,
      ),
    });
  };

  return (
    <KeyboardAvoidingView
      // Android 15 does not resize the window, so both platforms need padding.
      behavior="padding"
      keyboardVerticalOffset={insets.top + BAR_HEIGHT + TOP_TAB_BAR_HEIGHT}
      style={styles.screen}>
      <ScrollView
        testID="studio-editor"
        keyboardShouldPersistTaps="handled"
        {...scrollViewProps}>
        <View ref={contentRef} style={styles.content}>
          <PreviewPanel editor={editor} onOpen={openExport} />
          <TypeStep type={card.type} />
          <IdentitySteps editor={editor} onFocusChange={handleFocusChange} />
          {card.type === 'business' && (
            <ContactSteps
              draft={editor.draft}
              onFocusChange={handleFocusChange}
            />
          )}
          <ContentRows editor={editor} />
          <MessageStep editor={editor} onFocusChange={handleFocusChange} />
          <AppearanceSteps card={card} />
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
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.xl,
  },
});

export default CardEditorScreen;
