import {FREE_OWNED_ORG_LIMIT, PRO_OWNED_ORG_LIMIT} from '../constants/limits';

export const listOwnedOrgs = (orgs, userId) =>
  orgs.filter(org => org.ownerId === userId);

export const canCreateOrg = ownedOrgs => {
  const limit = ownedOrgs.some(org => org.plan === 'pro')
    ? PRO_OWNED_ORG_LIMIT
    : FREE_OWNED_ORG_LIMIT;
  return ownedOrgs.length < limit;
};
