import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Avatar from '../../../components/Avatar';
import IconButton from '../../../components/IconButton';
import Illustration from '../../../components/Illustration';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import {GUTTER, SPACING} from '../../../constants/theme';
import {useThemedStyles} from '../../../hooks/useThemedStyles';

const AVATAR_SIZE = 92;
const COVER_HEIGHT = 92;

/** `member` is `{userId, name, email, role?, avatar?, teamNames?}`. */
const ProfileCover = ({member, hasBackButton = false}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const styles = useThemedStyles(createStyles);

  return (
    <View>
      <Illustration
        name="cover-aurora"
        width="auto"
        height={COVER_HEIGHT + insets.top}
        preserveAspectRatio="xMidYMin slice"
        style={styles.cover}
      />
      {hasBackButton && (
        <IconButton
          tone="overlay"
          icon="arrow-left"
          label={t('common.back')}
          onPress={navigation.goBack}
          style={[styles.backButton, {top: insets.top + 2}]}
        />
      )}
      <Avatar
        userId={member.userId}
        name={member.name}
        photo={member.avatar}
        size={AVATAR_SIZE}
        style={styles.avatar}
      />
      <View style={styles.nameRow}>
        <Text role="heading" variant="headlineSmall" style={styles.name}>
          {member.name}
        </Text>
        {member.role === 'admin' && (
          <Tag tone="primary" label={t('common.roles.admin')} />
        )}
      </View>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {[...(member.teamNames ?? []), member.email].join(' · ')}
      </Text>
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    cover: {marginHorizontal: -GUTTER},
    backButton: {position: 'absolute'},
    avatar: {
      marginTop: -42,
      marginLeft: -SPACING.xs,
      borderWidth: 4,
      borderColor: colors.background,
    },
    nameRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      marginTop: SPACING.sm,
      marginBottom: 2,
    },
    name: {flexShrink: 1},
  });

export default ProfileCover;
