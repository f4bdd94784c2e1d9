import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';
import MemberLinkRow from '../../../components/MemberLinkRow';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';

const renderItem = ({item: {authorId, data}}) => (
  <MemberLinkRow
    userId={authorId}
    trailing={<Text variant="headlineSmall">{data.emoji}</Text>}
    hasChevron={false}
  />
);

const ReactionList = ({reactions}) => (
  <FlashList
    testID="member-list"
    data={reactions}
    keyExtractor={reaction => reaction.id}
    renderItem={renderItem}
    maintainVisibleContentPosition={{disabled: true}}
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  content: {paddingVertical: SPACING.sm},
});

export default ReactionList;
