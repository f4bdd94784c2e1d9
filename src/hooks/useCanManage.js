import {useCanWrite, useIsAdmin, useOrg} from './useOrg';

/** Whether the user may change or delete `record` now, as its author or as an admin. */
export const useCanManage = record => {
  const {userId} = useOrg();
  const isAdmin = useIsAdmin();
  return useCanWrite() && (isAdmin || record?.authorId === userId);
};
