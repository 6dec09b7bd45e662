import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import MenuGroup from '../../../../components/MenuGroup';
import MenuRow from '../../../../components/MenuRow';
import Notice from '../../../../components/Notice';
import {SPACE} from '../../../../constants/tokens';
import {draftEdited} from '../../../../store/studio/studioDraftSlice';
import {getDraftPhoto} from '../../photo/getDraftPhoto';
import {getProductsNotice} from '../cardNotices';
import EventRow from './EventRow';
import PhotoRow from './PhotoRow';
import ProductsRow from './ProductsRow';

const useNotices = editor => {
  const {t} = useTranslation();
  const {eventStatus, productsStatus, isProductMissing} = editor;
  const errorTexts = [
    eventStatus === 'ended' && t('studio.event.ended'),
    eventStatus === 'withdrawn' && t('studio.event.withdrawn'),
    isProductMissing &&
      productsStatus !== 'loading' &&
      t('studio.products.required'),
  ];
  return [
    getProductsNotice(editor, t),
    ...errorTexts.map(text => text && {severity: 'error', text}),
  ].filter(Boolean);
};

/** The event, the photo and the products of the card. */
const ContentRows = ({editor}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const notices = useNotices(editor);
  const {draft, card} = editor;
  const profilePhotoUrl = editor.lookup.profile?.photoUrl;
  const hasPhoto = getDraftPhoto(draft, profilePhotoUrl) !== null;

  return (
    <View style={styles.rows}>
      <MenuGroup>
        {card.type === 'invitation' && <EventRow card={card} />}
        <PhotoRow
          card={card}
          hasPhoto={hasPhoto}
          profilePhotoUrl={profilePhotoUrl}
        />
        {!hasPhoto && profilePhotoUrl && (
          <MenuRow
            icon="account-outline"
            label={t('studio.photo.useProfilePhoto')}
            onPress={() => dispatch(draftEdited({isProfilePhotoHidden: false}))}
          />
        )}
        <ProductsRow card={card} list={editor.productList} />
      </MenuGroup>
      {notices.map(notice => (
        <Notice key={notice.text} {...notice} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  rows: {gap: SPACE.sm},
});

export default ContentRows;
