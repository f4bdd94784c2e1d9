import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import ListRow from '../../../components/ListRow';
import MemberAvatar from '../../../components/MemberAvatar';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import {useMember} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {MEDALS} from '../../../i18n/gameFormatters';

const formatMedals = medalCounts =>
  medalCounts
    .flatMap((count, index) =>
      count > 0 ? `${MEDALS[index]}\u00a0${count}` : [],
    )
    .join('   ');

const SeasonRow = ({row: {id, rank, score, medalCounts}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name} = useMember(id);
  const isSelf = useOrg().userId === id;
  return (
    <ListRow
      hasChevron={false}
      onPress={() => navigation.navigate('MemberProfile', {userId: id})}
      leading={
        <>
          <Text
            variant="titleMedium"
            color={rank === 1 ? 'primary' : 'onSurfaceVariant'}
            isCentered
            style={styles.rank}>
            {rank}
          </Text>
          <MemberAvatar userId={id} />
        </>
      }
      title={isSelf ? t('games.season.ownName', {name}) : name}
      subtitle={formatMedals(medalCounts)}
      trailing={
        <Tag
          tone={rank === 1 ? 'brand' : 'neutral'}
          label={t('games.season.points', {count: score})}
        />
      }
    />
  );
};

const styles = StyleSheet.create({rank: {minWidth: 22}});

export default SeasonRow;
