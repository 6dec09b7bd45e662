import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import RemoteImage from '../../../components/RemoteImage';
import Touchable from '../../../components/Touchable';
import {CORNER, SPACE} from '../../../constants/tokens';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {quoteText} from '../../../utils/quoteText';
import LeadPhoto from './LeadPhoto';
import ProductTags from './ProductTags';

/** @param {{testimonial: import('../../../services/api/types').Testimonial}} props */
const TestimonialCard = ({testimonial, isLead, findProducts, onOpen}) => {
  const {formatDate} = useDateFormatter();
  const {
    text,
    lang,
    originalLang,
    photoDisplayUrls,
    thumbnailUrl,
    productIds,
    publishedAt,
  } = testimonial;

  return (
    <Touchable hitSlop={0} onPress={() => onOpen(testimonial)}>
      <Card corner={isLead ? 'xl' : 'lg'}>
        {isLead && thumbnailUrl && <LeadPhoto photoUrls={photoDisplayUrls} />}
        <View style={styles.excerpt}>
          <AppText variant="titleLarge" numberOfLines={3} style={styles.text}>
            {quoteText(text.replace(/\s*\n\s*/g, ' '), lang)}
          </AppText>
          {!isLead && thumbnailUrl && (
            <RemoteImage url={thumbnailUrl} style={styles.thumbnail} />
          )}
        </View>
        <ProductTags products={findProducts(productIds)} style={styles.footer}>
          <View style={styles.date}>
            {lang !== originalLang && (
              <Icon name="translate" size={14} color="onSurfaceVariant" />
            )}
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {formatDate(publishedAt)}
            </AppText>
          </View>
        </ProductTags>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  excerpt: {
    flexDirection: 'row',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
  },
  text: {flex: 1},
  thumbnail: {width: 72, height: 72, borderRadius: CORNER.md},
  footer: {padding: SPACE.lg, paddingTop: SPACE.md},
  date: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginLeft: 'auto',
  },
});

export default memo(TestimonialCard);
