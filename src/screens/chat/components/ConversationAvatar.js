import MemberAvatar from '../../../components/MemberAvatar';
import TeamAvatar from '../../../components/TeamAvatar';

const ConversationAvatar = ({team, peerId, size}) =>
  team ? (
    <TeamAvatar team={team} size={size} />
  ) : (
    <MemberAvatar userId={peerId} size={size} />
  );

export default ConversationAvatar;
