import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import EmptyState from '../../components/EmptyState';
import StackScreen from '../../components/StackScreen';
import {selectCachedItem} from '../../store/api/listCacheSlice';
import TestimonialDetail from './components/TestimonialDetail';

/** Route params: the `id` of a testimonial in the list below this screen. */
const TestimonialScreen = ({route, navigation}) => {
  const {t} = useTranslation();
  const testimonial = useSelector(state =>
    selectCachedItem(state, 'testimonials', route.params.id),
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
