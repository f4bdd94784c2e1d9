import {useStore} from 'zustand';
import {useClient} from './useClient';

/** The list entry of `orgId`, by default of the open organisation. Undefined once the user has left it. */
export const useOrgSummary = orgId =>
  useStore(useClient().orgList.store, ({orgs, activeOrg}) =>
    orgs?.find(org => org.id === (orgId ?? activeOrg?.orgId)),
  );
