import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';
import {normalizeName} from '../../../domain/names';
import {useMember} from '../../../hooks/useMembers';

/** Names the comment that a sheet acts on, because the sheet may cover its row. */
const CommentSummary = ({comment}) => (
  <View style={styles.summary}>
    <Text variant="labelMedium" color="onSurfaceVariant" numberOfLines={1}>
      {useMember(comment.authorId).name}
    </Text>
    <Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
      {normalizeName(comment.data.body)}
    </Text>
  </View>
);

const styles = StyleSheet.create({summary: {paddingVertical: SPACING.sm}});

export default CommentSummary;
