import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {getFirstName} from '../domain/names';
import {useOrg} from './useOrg';

/** Active members, sorted by name. */
export const useMembers = () =>
  useStore(useOrg().members.store, state => state.members);

export const useTeams = () =>
  useStore(useOrg().members.store, state => state.teams);

/** Any user id resolves: a deleted account is a "Former member". */
export const useMember = userId => {
  const {t} = useTranslation();
  const member = useStore(
    useOrg().members.store,
    state => state.membersById[userId],
  );
  return useMemo(
    () =>
      member ?? {
        userId,
        name: t('common.formerMember'),
        status: 'removed',
        teamIds: [],
        teamNames: [],
      },
    [member, t, userId],
  );
};

const useNameLookup = selectName => {
  const {t} = useTranslation();
  const membersById = useStore(
    useOrg().members.store,
    state => state.membersById,
  );
  return useCallback(
    userId =>
      membersById[userId]
        ? selectName(membersById[userId])
        : t('common.formerMember'),
    [membersById, selectName, t],
  );
};

const selectFullName = member => member.name;
const selectFirstName = member => getFirstName(member.name);

/** Returns `getMemberName(userId)`. */
export const useMemberNames = () => useNameLookup(selectFullName);

/** Returns `getMemberFirstName(userId)`, which does not shorten "Former member". */
export const useMemberFirstNames = () => useNameLookup(selectFirstName);
