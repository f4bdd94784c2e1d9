import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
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

/** Returns `getMemberName(userId)`. */
export const useMemberNames = () => {
  const {t} = useTranslation();
  const membersById = useStore(
    useOrg().members.store,
    state => state.membersById,
  );
  return useMemo(
    () => userId => membersById[userId]?.name ?? t('common.formerMember'),
    [membersById, t],
  );
};
