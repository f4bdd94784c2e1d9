import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';
import MemberLinkRow from '../../../components/MemberLinkRow';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';

const renderItem = ({item: {userId, emoji}}) => (
  <MemberLinkRow
    userId={userId}
    trailing={emoji && <Text variant="headlineSmall">{emoji}</Text>}
    hasChevron={!emoji}
  />
);

/** `items` are `{userId, emoji?}`. */
const MemberList = ({items}) => (
  <FlashList
    testID="member-list"
    data={items}
    keyExtractor={item => item.userId}
    renderItem={renderItem}
    maintainVisibleContentPosition={{disabled: true}}
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  content: {paddingVertical: SPACING.sm},
});

export default MemberList;
