import {StyleSheet} from 'react-native';
import MemberRow from '../../../components/MemberRow';
import {GUTTER} from '../../../constants/theme';

/** `onPress` receives the member's user id. */
const ContactRow = ({member, onPress}) => (
  <MemberRow
    hasChevron
    member={member}
    avatarSize={52}
    onPress={() => onPress(member.userId)}
    style={styles.row}
  />
);

const styles = StyleSheet.create({row: {paddingHorizontal: GUTTER}});

export default ContactRow;
