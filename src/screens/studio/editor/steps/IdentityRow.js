import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import Icon from '../../../../components/Icon';
import Touchable from '../../../../components/Touchable';
import {CORNER, SPACE} from '../../../../constants/tokens';
import {useConfig} from '../../../../context/RuntimeContext';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import {normalizeMemberId} from '../../../../store/studio/memberInput';
import {draftEdited} from '../../../../store/studio/studioDraftSlice';
import {CardProvider} from '../../card/CardContext';
import {buildMemberLink, formatLink} from '../../card/cardLink';
import MemberPhoto from '../../card/parts/MemberPhoto';
import RowAction from '../form/RowAction';

const PHOTO_SIZE = 44;

/** Stands for the member ID and subdomain fields, and reopens them when it is pressed. */
const IdentityRow = ({editor: {draft, card, lookup, subdomainStatus}}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const config = useConfig();
  const styles = useThemedStyles(createStyles);
  const {profile} = lookup;
  const isVerified = subdomainStatus === 'verified';

  return (
    <Card>
      <Touchable
        hitSlop={0}
        aria-busy={!profile}
        onPress={() => dispatch(draftEdited({isIdentityCollapsed: false}))}
        style={styles.row}>
        <View style={styles.photo}>
          <CardProvider card={card} scale={1}>
            <MemberPhoto
              width={PHOTO_SIZE}
              height={PHOTO_SIZE}
              fallback={
                <Icon
                  name="account-outline"
                  size={24}
                  color="onSurfaceVariant"
                />
              }
            />
          </CardProvider>
        </View>
        <View style={styles.texts}>
          <AppText variant="titleMedium">
            {profile?.displayName ?? normalizeMemberId(draft.memberId)}
          </AppText>
          <View style={styles.link}>
            <AppText
              variant="bodyMedium"
              color={isVerified ? 'secondary' : 'onSurfaceVariant'}
              numberOfLines={1}
              style={styles.linkText}>
              {profile
                ? formatLink(buildMemberLink(config, profile, isVerified))
                : t('studio.memberId.checking')}
            </AppText>
            {isVerified && (
              <Icon name="check-decagram" size={16} color="secondary" />
            )}
          </View>
        </View>
        <RowAction label={t('studio.identity.change')} />
      </Touchable>
    </Card>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      padding: 10,
      paddingRight: SPACE.lg,
    },
    photo: {
      width: PHOTO_SIZE,
      height: PHOTO_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: CORNER.pill,
      backgroundColor: colors.surfaceVariant,
    },
    texts: {flex: 1, gap: 2},
    link: {flexDirection: 'row', alignItems: 'center', gap: SPACE.xs},
    linkText: {flexShrink: 1},
  });

export default IdentityRow;
