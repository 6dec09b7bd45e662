import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import AppText from '../../../components/AppText';
import FailureState from '../../../components/FailureState';
import StackScreen from '../../../components/StackScreen';
import {BAR_MAX_FONT_SCALE} from '../../../constants/tokens';
import {keepCard} from '../../../store/studio/keptCardThunks';
import {formatCardSize} from '../card/cardTokens';
import ExportActions from './ExportActions';
import ExportedCard from './ExportedCard';
import LinkButtons from './LinkButtons';
import MissingImagesActions from './MissingImagesActions';
import OffscreenCard from './OffscreenCard';
import {useCardCapture} from './useCardCapture';

/** `keepNotices` tell why the last call of `keepCapture` did not keep the card. */
const useCardKeeping = capture => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [result, setResult] = useState(null);
  const text = {
    limitReached: t('studio.export.keepLimit'),
    failed: t('studio.export.keepFailed'),
  }[result];
  return {
    keepCapture: async () => setResult(await dispatch(keepCard(capture))),
    keepNotices: text ? [{severity: 'warning', text}] : [],
  };
};

const ExportAttempt = ({card, notices, onRetry}) => {
  const {t} = useTranslation();
  const [{view, hasMissingImages}, setRenderedCard] = useState({});
  const [areMissingImagesAccepted, setAreMissingImagesAccepted] =
    useState(false);
  const {uri, hasFailed} = useCardCapture(view, card.format);
  const {keepCapture, keepNotices} = useCardKeeping({
    card,
    captureUri: uri,
    hasMissingImages,
  });

  if (hasFailed) {
    return <FailureState text={t('studio.export.failed')} onRetry={onRetry} />;
  }
  return (
    <>
      {!uri && <OffscreenCard card={card} onReady={setRenderedCard} />}
      <ExportedCard
        card={card}
        uri={uri}
        notices={[...notices, ...keepNotices]}>
        {uri && <LinkButtons card={card} onExport={keepCapture} />}
      </ExportedCard>
      {hasMissingImages && !areMissingImagesAccepted ? (
        <MissingImagesActions
          onRetry={onRetry}
          onAccept={() => setAreMissingImagesAccepted(true)}
        />
      ) : (
        <ExportActions uri={uri} onExport={keepCapture} />
      )}
    </>
  );
};

/** @param {{route: {params: {card: import('../../../store/studio/keptCardFormat').CardContent, notices: object[]}}}} props */
const CardExportScreen = ({route}) => {
  const {card, notices} = route.params;
  const {t} = useTranslation();
  const [attemptIndex, setAttemptIndex] = useState(0);

  return (
    <StackScreen
      title={t('studio.export.title')}
      isModal
      actions={
        <AppText
          variant="bodySmall"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {formatCardSize(card.format)}
        </AppText>
      }>
      <ExportAttempt
        key={attemptIndex}
        card={card}
        notices={notices}
        onRetry={() => setAttemptIndex(attemptIndex + 1)}
      />
    </StackScreen>
  );
};

export default CardExportScreen;
