import {FREE_OWNED_ORG_LIMIT, PRO_OWNED_ORG_LIMIT} from '../constants/limits';

export const canCreateOrg = (orgs, userId) => {
  const ownedOrgs = orgs.filter(org => org.ownerId === userId);
  const limit = ownedOrgs.some(org => org.plan === 'pro')
    ? PRO_OWNED_ORG_LIMIT
    : FREE_OWNED_ORG_LIMIT;
  return ownedOrgs.length < limit;
};
