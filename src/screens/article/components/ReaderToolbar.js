import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Animated, StatusBar, StyleSheet, View} from 'react-native';
import SaveButton from '../../../components/article/SaveButton';
import BackButton from '../../../components/BackButton';
import FontSizeBar from '../../../components/FontSizeBar';
import FontSizeButton from '../../../components/FontSizeButton';
import HeaderBar from '../../../components/HeaderBar';
import RoundButton from '../../../components/RoundButton';
import {useShareContent} from '../../../hooks/useShareContent';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import DownloadButton from './DownloadButton';

const ReaderToolbar = ({
  summary,
  newsletter,
  fontSizeControl,
  isOverCover,
  progress,
}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {shareArticle} = useShareContent();
  const isFocused = useIsFocused();
  const isTransparent = isOverCover && !fontSizeControl.isBarOpen;
  const variant = isTransparent ? 'overlay' : 'surface';

  return (
    <View style={[styles.toolbar, !isTransparent && styles.opaque]}>
      {isTransparent && isFocused && <StatusBar barStyle="light-content" />}
      <HeaderBar leading={<BackButton variant={variant} />}>
        {summary && (
          <>
            <FontSizeButton control={fontSizeControl} variant={variant} />
            <SaveButton
              summary={summary}
              newsletter={newsletter}
              variant={variant}
            />
            <DownloadButton
              newsletterId={summary.id}
              newsletter={newsletter}
              variant={variant}
            />
            <RoundButton
              label={t('common.share')}
              icon="share-variant-outline"
              variant={variant}
              isRepeatable={false}
              onPress={() => shareArticle(summary)}
            />
          </>
        )}
      </HeaderBar>
      {fontSizeControl.isBarOpen && <FontSizeBar />}
      {progress && (
        <View style={styles.progressTrack}>
          <Animated.View
            style={[styles.progressBar, {transform: [{scaleX: progress}]}]}
          />
        </View>
      )}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    toolbar: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
    opaque: {backgroundColor: colors.background},
    progressTrack: {overflow: 'hidden', backgroundColor: colors.outlineVariant},
    progressBar: {
      height: 2,
      transformOrigin: 'left',
      backgroundColor: colors.primary,
    },
  });

export default ReaderToolbar;
