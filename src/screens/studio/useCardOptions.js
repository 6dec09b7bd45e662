import {useTranslation} from 'react-i18next';

/** The choices for a card's `type`, `style` and `format`. */
export const useCardOptions = () => {
  const {t} = useTranslation();
  const options = {
    type: [
      {
        value: 'invitation',
        label: t('studio.type.invitation'),
        icon: 'email-heart-outline',
      },
      {
        value: 'product',
        label: t('studio.type.product'),
        icon: 'bottle-tonic-outline',
      },
      {
        value: 'business',
        label: t('studio.type.business'),
        icon: 'card-account-details-outline',
      },
    ],
    style: [
      {
        value: 'light',
        label: t('studio.style.light'),
        icon: 'white-balance-sunny',
      },
      {value: 'dark', label: t('studio.style.dark'), icon: 'weather-night'},
    ],
    format: [
      {
        value: 'square',
        label: t('studio.format.square'),
        longLabel: t('studio.format.squarePost'),
        icon: 'crop-square',
      },
      {
        value: 'portrait',
        label: t('studio.format.portrait'),
        longLabel: t('studio.format.portraitStory'),
        icon: 'crop-portrait',
      },
    ],
  };

  return {
    options,
    getLabel: (card, field) =>
      options[field].find(({value}) => value === card[field]).label,
  };
};
