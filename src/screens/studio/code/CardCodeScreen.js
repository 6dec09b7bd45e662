import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Segments from '../../../components/Segments';
import StackScreen from '../../../components/StackScreen';
import {SPACE} from '../../../constants/tokens';
import {useShareSheet} from '../../../hooks/useShareSheet';
import ActionBar from '../ActionBar';
import {formatLink} from '../card/cardLink';
import {getScanPrompt} from '../card/getScanPrompt';
import {useCardTranslation} from '../card/useCardTranslation';
import {useLinkActions} from '../export/useLinkActions';
import {buildVCard} from './buildVCard';
import CodePanel from './CodePanel';

const buildLinkCode = (card, t) => ({
  value: card.link,
  prompt: getScanPrompt(card, t),
  detail: card.event?.title ?? formatLink(card.link),
});

const buildContactCode = (card, t) => ({
  value: buildVCard(card, t),
  prompt: t('card.scanToSaveContact'),
  detail:
    [card.member.phone, card.member.email].filter(Boolean).join(' · ') ||
    formatLink(card.link),
});

/** @param {{route: {params: {card: import('../../../store/studio/keptCardFormat').CardContent}}}} props */
const CardCodeScreen = ({route}) => {
  const {card} = route.params;
  const {t} = useTranslation();
  const translateForCard = useCardTranslation(card.lang);
  const shareSheet = useShareSheet();
  const {shareLinkAction} = useLinkActions(card);
  const [codeType, setCodeType] = useState('link');
  const hasContact = card.type === 'business' && card.member !== null;
  const buildCode = codeType === 'contact' ? buildContactCode : buildLinkCode;

  const shareContactAction = {
    label: t('studio.code.shareContact'),
    icon: 'share-variant-outline',
    onPress: () => shareSheet.shareContact(buildVCard(card, translateForCard)),
  };

  return (
    <StackScreen title={t('studio.code.title')} isModal>
      {hasContact && (
        <Segments
          label={t('studio.code.title')}
          options={[
            {value: 'link', label: t('studio.code.link'), icon: 'link-variant'},
            {
              value: 'contact',
              label: t('studio.code.contact'),
              icon: 'card-account-details-outline',
            },
          ]}
          value={codeType}
          onChange={setCodeType}
          style={styles.segments}
        />
      )}
      <CodePanel card={card} {...buildCode(card, translateForCard)} />
      <ActionBar
        actions={[hasContact ? shareContactAction : shareLinkAction]}
      />
    </StackScreen>
  );
};

const styles = StyleSheet.create({
  segments: {
    marginHorizontal: SPACE.lg,
    marginTop: SPACE.xs,
    marginBottom: SPACE.sm,
  },
});

export default CardCodeScreen;
