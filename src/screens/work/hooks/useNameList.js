import {useMemberFirstNames} from '../../../hooks/useMembers';
import {formatNames} from '../../../i18n/workFormatters';

/** The first names of the distinct members of `items`, as in "Priya and Callum". */
export const useNameList = items => {
  const getMemberFirstName = useMemberFirstNames();
  const userIds = [...new Set(items.map(item => item.userId))];
  return formatNames(userIds.map(getMemberFirstName));
};
