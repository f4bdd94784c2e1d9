import {getFirstName} from '../../../domain/names';
import {useMemberNames} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {formatNames} from '../../../i18n/workFormatters';

/** The first names of the distinct members of `items`, as in "Priya and Callum". */
export const useNameList = items => {
  const getMemberName = useMemberNames();
  const {membersById} = useOrg().members.store.getState();
  const userIds = [...new Set(items.map(item => item.userId))];
  return formatNames(
    userIds.map(userId =>
      membersById[userId]
        ? getFirstName(getMemberName(userId))
        : getMemberName(userId),
    ),
  );
};
