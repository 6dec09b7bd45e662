import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import FailureState from '../../components/FailureState';
import StackScreen from '../../components/StackScreen';
import {BAR_MAX_FONT_SCALE} from '../../constants/tokens';
import {formatCardSize} from './card/cardTokens';
import ExportActions from './components/ExportActions';
import ExportedCard from './components/ExportedCard';
import MissingImagesActions from './components/MissingImagesActions';
import OffscreenCard from './components/OffscreenCard';
import {useCardCapture} from './useCardCapture';

const ExportAttempt = ({card, onRetry}) => {
  const {t} = useTranslation();
  const [{view, hasMissingImages}, setRenderedCard] = useState({});
  const [areMissingImagesAccepted, setAreMissingImagesAccepted] =
    useState(false);
  const {uri, hasFailed} = useCardCapture(view, card.format);

  if (hasFailed) {
    return <FailureState text={t('studio.export.failed')} onRetry={onRetry} />;
  }
  return (
    <>
      {!uri && <OffscreenCard card={card} onReady={setRenderedCard} />}
      <ExportedCard card={card} uri={uri} />
      {hasMissingImages && !areMissingImagesAccepted ? (
        <MissingImagesActions
          onRetry={onRetry}
          onAccept={() => setAreMissingImagesAccepted(true)}
        />
      ) : (
        <ExportActions uri={uri} />
      )}
    </>
  );
};

/** @param {{route: {params: {card: import('./buildCardContent').CardContent}}}} props */
const CardExportScreen = ({route}) => {
  const {card} = route.params;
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
        onRetry={() => setAttemptIndex(attemptIndex + 1)}
      />
    </StackScreen>
  );
};

export default CardExportScreen;
