import ListRow from '../../../components/ListRow';
import OrgAvatar from '../../../components/OrgAvatar';
import {useIsLargeText} from '../../../hooks/useIsLargeText';

export const ORG_AVATAR_SIZE = 44;

/** Large text omits the avatar, so that the name has the full width. */
const OrgRow = ({name, ...rowProps}) => {
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      leading={!isLargeText && <OrgAvatar name={name} size={ORG_AVATAR_SIZE} />}
      title={name}
      {...rowProps}
    />
  );
};

export default OrgRow;
