import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import EmptyState from '../../components/EmptyState';
import StackScreen from '../../components/StackScreen';
import {
  selectCachedItem,
  selectIsListLoaded,
} from '../../store/api/listCacheSlice';
import TestimonialDetail from './components/TestimonialDetail';

/** Null once a refresh has removed it. A discarded list says nothing about it. */
const selectCurrentVersion = (state, {testimonial, listKey}) =>
  selectCachedItem(state, 'testimonials', testimonial.id) ??
  (selectIsListLoaded(state, listKey) ? null : testimonial);

/** Route params: the `testimonial`, and the `listKey` of the list that holds it. */
const TestimonialScreen = ({route, navigation}) => {
  const {t} = useTranslation();
  const testimonial = useSelector(state =>
    selectCurrentVersion(state, route.params),
  );

  return (
    <StackScreen title={t('testimonials.detailTitle')}>
      {testimonial ? (
        <TestimonialDetail testimonial={testimonial} />
      ) : (
        <EmptyState
          icon="comment-quote-outline"
          title={t('article.withdrawnTitle')}
          action={{
            label: t('testimonials.showAll'),
            onPress: () => navigation.goBack(),
          }}
        />
      )}
    </StackScreen>
  );
};

export default TestimonialScreen;
