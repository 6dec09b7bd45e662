import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../../constants/routes';
import {useConfig} from '../../../context/RuntimeContext';
import {useShareSheet} from '../../../hooks/useShareSheet';
import {buildProductLink} from '../card/cardLink';
import {useCardTranslation} from '../card/useCardTranslation';

/** The props of the "Share link" and "Show code" buttons of `card`. */
export const useLinkActions = card => {
  const {t} = useTranslation();
  const translateForCard = useCardTranslation(card.lang);
  const navigation = useNavigation();
  const config = useConfig();
  const shareSheet = useShareSheet();

  const shareLink = () => {
    const title =
      card.event?.title ?? translateForCard('studio.export.linkMessage');
    if (card.linkTarget !== 'product') {
      return shareSheet.shareLink({title, url: card.link});
    }
    const paragraphs = card.products.map(
      product =>
        `${product.name}\n${buildProductLink(config, product, card.member.id)}`,
    );
    return shareSheet.shareText({
      title,
      text: [title, ...paragraphs].join('\n\n'),
    });
  };

  return {
    shareLinkAction: {
      label: t('studio.export.shareLink'),
      icon: 'link-variant',
      onPress: shareLink,
    },
    showCodeAction: {
      label: t('studio.code.title'),
      icon: 'qrcode',
      onPress: () => navigation.navigate(ROUTES.cardCode, {card}),
    },
  };
};
