const describeAction = ({entry, t}) => ({
  text: t(`admin.history.actions.${entry.action}`),
});

const describeRename = input => ({
  ...describeAction(input),
  change: input.entry.details,
});

const describeRetention = input => {
  const {previousValue, value} = input.entry.details;
  const formatDays = count => input.t('admin.retention.days', {count});
  return {
    ...describeAction(input),
    change: {
      previousValue: formatDays(previousValue),
      value: formatDays(value),
    },
  };
};

const describeDisconnection = input => ({
  ...describeAction(input),
  detail: input.t(
    `admin.history.disconnectReasons.${input.entry.details.disconnectReason}`,
  ),
});

// An upgrade that a recheck of the store finds has no actor.
const describeUpgrade = ({entry, t}) => ({
  text: t(`admin.history.actions.${entry.action}`, {
    context: entry.actorId ? 'actor' : undefined,
  }),
});

const defineAction = (icon, tone, describeEntry = describeAction) => ({
  category: 'settings',
  icon,
  tone,
  describeEntry,
});

export const SETTINGS_HISTORY_ACTIONS = {
  'org.created': defineAction('party-popper', 'primary'),
  'org.renamed': defineAction('pencil-outline', 'yellow', describeRename),
  'org.retention_changed': defineAction(
    'cog-outline',
    'yellow',
    describeRetention,
  ),
  'org.paused': defineAction('pause-circle-outline', 'yellow'),
  'org.resumed': defineAction('play-circle-outline', 'teal'),
  'org.disconnected': defineAction(
    'cloud-off-outline',
    'red',
    describeDisconnection,
  ),
  'org.reconnected': defineAction('cloud-check-outline', 'teal'),
  'plan.upgraded': defineAction(
    'star-four-points-outline',
    'primary',
    describeUpgrade,
  ),
  'plan.expired': defineAction('star-off-outline', 'yellow'),
};
