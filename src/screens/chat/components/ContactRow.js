import {StyleSheet} from 'react-native';
import ListRow from '../../../components/ListRow';
import MemberAvatar from '../../../components/MemberAvatar';
import {GUTTER} from '../../../constants/theme';

/** `onPress` receives the member's user id. */
const ContactRow = ({member, onPress}) => (
  <ListRow
    leading={<MemberAvatar userId={member.userId} size={52} />}
    title={member.name}
    subtitle={member.teamNames.join(', ') || member.email}
    onPress={() => onPress(member.userId)}
    style={styles.row}
  />
);

const styles = StyleSheet.create({row: {paddingHorizontal: GUTTER}});

export default ContactRow;
