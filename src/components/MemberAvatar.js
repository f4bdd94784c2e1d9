import {useMember} from '../hooks/useMembers';
import Avatar from './Avatar';

const MemberAvatar = ({userId, ...props}) => {
  const {name, avatar} = useMember(userId);
  return <Avatar userId={userId} name={name} photo={avatar} {...props} />;
};

export default MemberAvatar;
