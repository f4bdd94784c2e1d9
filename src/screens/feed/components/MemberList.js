import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';
import ListRow from '../../../components/ListRow';
import MemberAvatar from '../../../components/MemberAvatar';
import Text from '../../../components/Text';
import {GUTTER, SPACING} from '../../../constants/theme';
import {useMember} from '../../../hooks/useMembers';

const MemberItem = ({userId, emoji}) => {
  const navigation = useNavigation();
  const {name, teamNames} = useMember(userId);
  return (
    <ListRow
      leading={<MemberAvatar userId={userId} />}
      title={name}
      subtitle={teamNames.join(', ')}
      trailing={emoji && <Text variant="headlineSmall">{emoji}</Text>}
      hasChevron={!emoji}
      onPress={() => navigation.navigate('MemberProfile', {userId})}
      style={styles.row}
    />
  );
};

const renderItem = ({item}) => (
  <MemberItem userId={item.userId} emoji={item.emoji} />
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
  row: {paddingHorizontal: GUTTER},
});

export default MemberList;
