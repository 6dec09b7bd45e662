/** Tells the recipient what the QR code of `card` opens. */
export const getScanPrompt = ({linkTarget, event, products}, t) => {
  switch (linkTarget) {
    case 'event':
      return event.registrationLinks.length > 0
        ? t('card.scanToRegister')
        : t('card.scanForDetails');
    case 'product':
      return products.length === 1
        ? t('card.scanToShop')
        : t('card.scanToShopProduct', {name: products[0].name});
    case 'member':
      return t('card.scanToVisitShop');
    default:
      return t('card.catalog');
  }
};
