import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {listOwnedOrgs} from '../domain/orgLimits';
import {useClient, useUser} from './useClient';

/** The list entries of the organisations that the user owns. Empty until the list has loaded. */
export const useOwnedOrgs = () => {
  const userId = useUser().id;
  return useStore(
    useClient().orgList.store,
    useShallow(state => listOwnedOrgs(state.orgs ?? [], userId)),
  );
};
