import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '../../../components/Icon';
import MediaImage from '../../../components/MediaImage';
import Text from '../../../components/Text';
import {BRAND_COLORS, SPACING} from '../../../constants/theme';
import {useMemberFirstNames} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {formatMessageSummary} from '../../../i18n/chatFormatters';

/** An excerpt of `message`, which is undefined when it is deleted or not on the phone. `children` are its actions. */
const MessageQuote = ({
  message,
  title,
  icon = 'reply-outline',
  isOnBrand = false,
  children,
}) => {
  const {t} = useTranslation();
  const {userId} = useOrg();
  const styles = useThemedStyles(createStyles);
  const getMemberFirstName = useMemberFirstNames();
  const authorName =
    message?.authorId === userId
      ? t('common.you')
      : getMemberFirstName(message?.authorId);
  const color = isOnBrand ? 'onPrimaryFixed' : 'onSurface';
  const photo = message?.data.media[0];

  return (
    <View style={styles.quote}>
      <View
        style={[
          StyleSheet.absoluteFill,
          isOnBrand ? styles.brandFill : styles.fill,
        ]}
      />
      <Icon name={icon} size={18} color={color} />
      <View style={styles.texts}>
        {message && (
          <Text variant="labelMedium" color={color} numberOfLines={1}>
            {title ?? authorName}
          </Text>
        )}
        <Text
          variant="bodySmall"
          color={color}
          numberOfLines={children ? 1 : 2}>
          {message
            ? formatMessageSummary(message.data)
            : t('chat.quoteMissing')}
        </Text>
      </View>
      {photo && <MediaImage item={photo} style={styles.thumbnail} />}
      {children}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    quote: {
      flexDirection: 'row',
      alignItems: 'center',
      overflow: 'hidden',
      paddingLeft: 10,
      borderRadius: 13,
    },
    fill: {backgroundColor: colors.surface},
    brandFill: {opacity: 0.4, backgroundColor: BRAND_COLORS.white},
    texts: {
      flexGrow: 1,
      flexShrink: 1,
      paddingLeft: SPACING.sm,
      paddingRight: SPACING.md,
      paddingVertical: 6,
    },
    thumbnail: {width: 48, alignSelf: 'stretch'},
  });

export default MessageQuote;
