import {StyleSheet, View} from 'react-native';
import MemberAvatar from '../../../components/MemberAvatar';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {GUTTER, SPACING} from '../../../constants/theme';
import {useMember} from '../../../hooks/useMembers';
import {useServerTime} from '../../../hooks/useServerTime';
import {
  formatMessageSummary,
  formatRowTime,
} from '../../../i18n/chatFormatters';

const SearchResultRow = ({message, onPress}) => {
  const {name} = useMember(message.authorId);
  const nowMs = useServerTime();

  return (
    <Touchable
      feedback="opacity"
      onPress={() => onPress(message.id)}
      style={styles.result}>
      <MemberAvatar userId={message.authorId} />
      <View style={styles.texts}>
        <Text variant="titleSmall" numberOfLines={1}>
          {name}
        </Text>
        <Text color="onSurfaceVariant" numberOfLines={3}>
          {formatMessageSummary(message.data)}
        </Text>
      </View>
      <Text variant="bodySmall" color="onSurfaceVariant">
        {formatRowTime(message.createdAt, nowMs)}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  result: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  texts: {flex: 1},
});

export default SearchResultRow;
