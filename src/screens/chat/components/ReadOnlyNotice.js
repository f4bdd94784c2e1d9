import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import Text from '../../../components/Text';
import {GUTTER, SPACING} from '../../../constants/theme';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useMemberFirstNames} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {formatLeadingName} from '../../../i18n/chatFormatters';

// The notice does not scroll, so it must leave room for the messages.
const MAX_FONT_SCALE = 1.4;

/** Replaces the composer. `reason` is `blocked`, `removed`, `missingKeys` or `paused`. */
const ReadOnlyNotice = ({reason, conversation}) => {
  const {t} = useTranslation();
  const {chat} = useOrg();
  const styles = useThemedStyles(createStyles);
  const getMemberFirstName = useMemberFirstNames();
  const [unblockPeer, isUnblocking] = useAsyncAction(() =>
    chat.unblockMember(conversation.peerId),
  );

  return (
    <View style={styles.notice}>
      <Text
        variant="bodySmall"
        color="onSurfaceVariant"
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}>
        {t(`chat.readOnly.${reason}`, {
          name: formatLeadingName(getMemberFirstName(conversation.peerId)),
        })}
      </Text>
      {reason === 'blocked' && (
        <Button
          isCompact
          variant="secondary"
          label={t('chat.block.unblock')}
          isLoading={isUnblocking}
          onPress={unblockPeer}
        />
      )}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    notice: {
      alignItems: 'center',
      gap: SPACING.sm,
      padding: GUTTER,
      borderTopWidth: 1,
      borderTopColor: colors.outlineVariant,
    },
    text: {maxWidth: 300},
  });

export default ReadOnlyNotice;
