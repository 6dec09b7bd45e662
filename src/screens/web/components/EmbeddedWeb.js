import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Platform, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import FailureState from '../../../components/FailureState';
import {BAR_HEIGHT} from '../../../constants/tokens';
import {useAdapters} from '../../../context/RuntimeContext';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {useHardwareBack} from '../useHardwareBack';
import {useSharedSession} from '../useSharedSession';
import {useWebPage} from '../useWebPage';
import PageSkeleton from './PageSkeleton';
import StartPageOffer from './StartPageOffer';
import WebBar from './WebBar';

/**
 * Fills the screen below a HeaderBar with the company's site. It starts at
 * `homeUrl`, and opens `linkUrl` whenever that prop changes to a URL.
 */
const EmbeddedWeb = ({homeUrl, linkUrl, restartsWhenStale, style}) => {
  const {t} = useTranslation();
  const {WebView} = useAdapters();
  const insets = useSafeAreaInsets();
  const styles = useThemedStyles(createStyles);
  const page = useWebPage({homeUrl, linkUrl});
  const isOverlayVisible = page.hasFailed || !page.hasContent;
  useHardwareBack(page);
  useSharedSession(page, {restartsWhenStale});

  return (
    <View style={[styles.fill, style]}>
      {/* Edge-to-edge disables Android's adjustResize. WKWebView avoids the keyboard itself. */}
      <KeyboardAvoidingView
        enabled={Platform.OS === 'android'}
        behavior="padding"
        keyboardVerticalOffset={insets.top + BAR_HEIGHT}
        style={styles.fill}>
        <WebBar
          url={page.url}
          progress={page.progress}
          canGoBack={page.canGoBack}
          onBack={page.goBack}
          onReload={page.reload}
        />
        <View style={styles.fill}>
          <View
            aria-hidden={isOverlayVisible}
            collapsable={false}
            style={styles.fill}>
            <WebView
              key={page.webViewKey}
              downloadMessages={{
                started: t('web.downloadStarted'),
                denied: t('web.downloadDenied'),
              }}
              {...page.webViewProps}
            />
          </View>
          {isOverlayVisible && (
            <View style={[StyleSheet.absoluteFill, styles.overlay]}>
              {page.hasFailed ? (
                <FailureState
                  icon="web-off"
                  title={t('web.failureTitle')}
                  text={t('web.failureText')}
                  onRetry={page.reload}
                />
              ) : (
                <PageSkeleton />
              )}
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
      <StartPageOffer onAccept={page.loadStartPage} />
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    fill: {flex: 1},
    overlay: {backgroundColor: colors.background},
  });

export default EmbeddedWeb;
