const MAX_NAMED_MEMBER_COUNT = 8;

/** The `own` context says "you" when `userId` is the viewer. */
const formatSentence = ({entry, org, t, getMemberName}, userId, values) =>
  t(`admin.history.actions.${entry.action}`, {
    name: getMemberName(userId),
    context: userId === org.userId ? 'own' : undefined,
    ...values,
  });

const describeTarget = input => ({
  text: formatSentence(input, input.entry.targetRef),
});

const describeJoin = input => {
  const {entry, org, t, getMemberName} = input;
  const {invitedBy} = entry.details;
  return {
    ...describeTarget(input),
    detail: t('admin.history.invitedBy', {
      name: getMemberName(invitedBy),
      context: invitedBy === org.userId ? 'own' : undefined,
    }),
  };
};

const describePromotion = input => ({
  ...describeTarget(input),
  detail: input.t('admin.history.previouslyMember'),
});

const describeDemotion = input => {
  const {entry, t} = input;
  return entry.actorId === entry.targetRef
    ? {text: t('admin.history.steppedDown')}
    : {...describeTarget(input), detail: t('admin.history.previouslyAdmin')};
};

// Every phone holds all teams, so these actions load no record.
const findTeam = ({entry, org}) =>
  org.members.store.getState().teams.find(team => team.id === entry.targetRef);

const getTeamRoute = team =>
  team && {name: 'TeamDetail', params: {teamId: team.id}};

const describeTeam = input => {
  const team = findTeam(input);
  return {
    text: formatSentence(input),
    detail: team?.name,
    route: getTeamRoute(team),
  };
};

const formatMemberNames = ({t, getMemberName}, userIds) =>
  t('admin.history.names', {
    names: userIds
      .slice(0, MAX_NAMED_MEMBER_COUNT)
      .map(getMemberName)
      .join(', '),
    count: Math.max(0, userIds.length - MAX_NAMED_MEMBER_COUNT),
  });

const describeTeamMembers = input => {
  const {entry, t} = input;
  const {userIds} = entry.details;
  const team = findTeam(input);
  const values = {team: team?.name ?? t('admin.history.deletedTeam')};
  const route = getTeamRoute(team);
  if (userIds.length > 1) {
    return {
      text: formatSentence(input, null, {
        ...values,
        context: 'group',
        memberCount: userIds.length,
      }),
      detail: formatMemberNames(input, userIds),
      route,
    };
  }
  const isActor = userIds[0] === entry.actorId;
  return {
    text: formatSentence(input, userIds[0], {
      ...values,
      ...(isActor && {context: 'self'}),
    }),
    route,
  };
};

const defineAction = (icon, tone, describeEntry = describeTarget) => ({
  category: 'people',
  icon,
  tone,
  describeEntry,
});

export const PEOPLE_HISTORY_ACTIONS = {
  'invite.created': defineAction('ticket-confirmation-outline', 'blue'),
  'invite.revoked': defineAction('ticket-outline', 'red'),
  'member.joined': defineAction('account-plus-outline', 'blue', describeJoin),
  'member.rejoined': defineAction('account-key-outline', 'blue', describeJoin),
  'member.promoted': defineAction(
    'shield-account-outline',
    'purple',
    describePromotion,
  ),
  'member.demoted': defineAction(
    'shield-off-outline',
    'purple',
    describeDemotion,
  ),
  'member.left': defineAction('door-open', 'red'),
  'member.removed': defineAction('account-remove-outline', 'red'),
  'member.account_deleted': defineAction('account-off-outline', 'red'),
  'team.created': defineAction('account-group-outline', 'lime', describeTeam),
  'team.updated': defineAction('pencil-outline', 'lime', describeTeam),
  'team.deleted': defineAction('trash-can-outline', 'red', describeTeam),
  'team.members_added': defineAction(
    'account-multiple-plus-outline',
    'lime',
    describeTeamMembers,
  ),
  'team.members_removed': defineAction(
    'account-multiple-minus-outline',
    'lime',
    describeTeamMembers,
  ),
};
