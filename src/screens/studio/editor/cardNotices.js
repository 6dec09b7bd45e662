// Each returns the props of a Notice about what a card leaves out, or null. The
// editor shows them at their steps, and the export screen repeats them.

export const getProfileNotice = ({member, event}, t) =>
  member
    ? null
    : {
        severity: 'warning',
        icon: 'cloud-off-outline',
        text: event
          ? t('studio.memberId.unreachableEvent')
          : t('studio.memberId.unreachable'),
      };

export const getProductsNotice = ({card, productsStatus}, t) => {
  const text = {
    notLoaded: t('studio.products.notLoaded'),
    unavailable: t('studio.products.unavailable'),
    firstUnavailable:
      card.linkTarget === 'product'
        ? t('studio.products.firstUnavailable', {name: card.products[0].name})
        : t('studio.products.unavailable'),
  }[productsStatus];
  return text ? {severity: 'warning', text} : null;
};
