import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useMemberNames, useTeams} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {useChatState} from './useChatState';

/** The state of a direct conversation that its first message will create. */
export const buildNewConversation = (id, peerId) => ({
  id,
  peerId,
  teamId: null,
  isNew: true,
  unreadSequences: [],
});

/** Returns `describeConversation(state)`, which gives `{title, team}`. `team` is undefined for a direct one. */
export const useConversationDescriber = () => {
  const {t} = useTranslation();
  const teams = useTeams();
  const getMemberName = useMemberNames();

  return useMemo(() => {
    const teamsById = new Map(teams.map(team => [team.id, team]));
    return ({peerId, teamId}) => {
      if (peerId) {
        return {title: getMemberName(peerId)};
      }
      const team = teamsById.get(teamId) ?? {id: teamId, memberIds: []};
      return {title: team.name ?? t('chat.unnamedTeam'), team};
    };
  }, [getMemberName, t, teams]);
};

/** Returns the conversation's state with `title` and `team`, or undefined when the user is not in it. */
export const useConversation = id => {
  const {chat} = useOrg();
  const describeConversation = useConversationDescriber();
  const listed = useChatState(state => state.conversationsById[id]);
  const newPeerId = useChatState(() => !listed && chat.findPeerId(id));

  return useMemo(() => {
    const state = newPeerId ? buildNewConversation(id, newPeerId) : listed;
    return state && {...state, ...describeConversation(state)};
  }, [describeConversation, id, listed, newPeerId]);
};
