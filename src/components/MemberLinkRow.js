import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {GUTTER} from '../constants/theme';
import {useMember} from '../hooks/useMembers';
import {joinDetails} from '../i18n/formatters';
import MemberRow from './MemberRow';

/** A full-width `MemberRow` that opens the profile of `userId`, who may be a former member. */
const MemberLinkRow = ({userId, ...rowProps}) => {
  const navigation = useNavigation();
  const member = useMember(userId);
  return (
    <MemberRow
      hasChevron
      member={member}
      subtitle={joinDetails(...member.teamNames)}
      onPress={() => navigation.navigate('MemberProfile', {userId})}
      style={styles.row}
      {...rowProps}
    />
  );
};

const styles = StyleSheet.create({row: {paddingHorizontal: GUTTER}});

export default MemberLinkRow;
