import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Avatar from '../../../components/Avatar';
import IconButton from '../../../components/IconButton';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';
import {useGoBack} from '../../../hooks/useGoBack';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import CoverArtwork from './CoverArtwork';

const AVATAR_SIZE = 92;

/** `member` is `{userId, name, role?, avatar?}`. `action` sits beside the avatar. */
const ProfileCover = ({
  member,
  caption,
  captionLineCount,
  email,
  action,
  hasBackButton = false,
}) => {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.cover}>
      <CoverArtwork />
      {hasBackButton && (
        <IconButton
          tone="overlay"
          icon="arrow-left"
          size={40}
          label={t('common.back')}
          onPress={goBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.avatarRow}>
        <Avatar
          userId={member.userId}
          name={member.name}
          photo={member.avatar}
          size={AVATAR_SIZE}
          style={styles.avatar}
        />
        {action}
      </View>
      <View style={styles.nameRow}>
        <Text role="heading" variant="headlineSmall" style={styles.name}>
          {member.name}
        </Text>
        {member.role === 'admin' && member.status === 'active' && (
          <Tag tone="primary" label={t('common.roles.admin')} />
        )}
      </View>
      {Boolean(caption) && (
        <Text
          variant="bodySmall"
          color="onSurfaceVariant"
          numberOfLines={captionLineCount}
          style={styles.caption}>
          {caption}
        </Text>
      )}
      {Boolean(email) && (
        <Text
          variant="bodySmall"
          color="onSurfaceVariant"
          ellipsizeMode="middle"
          numberOfLines={1}>
          {email}
        </Text>
      )}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    cover: {marginBottom: SPACING.xs},
    backButton: {position: 'absolute', top: SPACING.xs},
    avatarRow: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      justifyContent: 'space-between',
      gap: SPACING.sm,
      paddingTop: SPACING.sm,
    },
    avatar: {
      marginTop: -50,
      marginLeft: -SPACING.xs,
      borderWidth: 4,
      borderColor: colors.background,
    },
    nameRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.sm,
      rowGap: SPACING.xs,
      marginTop: SPACING.sm,
      marginBottom: SPACING.xs,
    },
    // Right-to-left text stays below the avatar.
    name: {flexShrink: 1, textAlign: 'left'},
    caption: {textAlign: 'left'},
  });

export default ProfileCover;
