import {StyleSheet, View} from 'react-native';
import MemberAvatar from '../../../components/MemberAvatar';
import SearchExcerpt from '../../../components/SearchExcerpt';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {GUTTER, SPACING} from '../../../constants/theme';
import {useMember} from '../../../hooks/useMembers';
import RowTime from './RowTime';

const SearchResultRow = ({message, searchText, onPress}) => {
  const {name} = useMember(message.authorId);

  return (
    <Touchable
      feedback="opacity"
      onPress={() => onPress(message.id)}
      style={styles.result}>
      <MemberAvatar userId={message.authorId} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="titleSmall" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <RowTime time={message.createdAt} />
        </View>
        <SearchExcerpt text={message.data.body} searchText={searchText} />
      </View>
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
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  name: {flexShrink: 1},
});

export default SearchResultRow;
