import {joinDetails} from '../i18n/formatters';
import ListRow from './ListRow';
import MemberAvatar from './MemberAvatar';

const MemberRow = ({member, avatarSize = 40, ...rowProps}) => (
  <ListRow
    leading={<MemberAvatar userId={member.userId} size={avatarSize} />}
    title={member.name}
    subtitle={joinDetails(...member.teamNames) || member.email}
    subtitleLineCount={1}
    hasChevron={false}
    {...rowProps}
  />
);

export default MemberRow;
