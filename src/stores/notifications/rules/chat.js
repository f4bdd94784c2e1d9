/** Returns the conversation of a new message that should notify. A direct one may not be listed yet. */
const findNotifyingConversation = (message, {chat}) => {
  const conversation = chat.getConversation(message.parentId) ?? {teamId: null};
  const isNew = message.data && message.version === 1;
  return isNew && !conversation.isMuted && !chat.isVisible(message.parentId)
    ? conversation
    : null;
};

const describeMessage = message => ({
  route: {name: 'Conversation', params: {conversationId: message.parentId}},
  preview: message.data.body,
});

const MESSAGE_RULE = {
  area: 'chat',
  recordType: 'message',
  tone: 'blue',
  isBannerOnly: true,
};

export const CHAT_NOTIFICATION_RULES = [
  {
    ...MESSAGE_RULE,
    kind: 'directMessage',
    icon: 'message-outline',
    matchChange: ({record}, org) =>
      findNotifyingConversation(record, org)?.teamId === null &&
      describeMessage(record),
  },
  {
    ...MESSAGE_RULE,
    kind: 'teamMessage',
    icon: 'forum-outline',
    matchChange: ({record}, org) => {
      const teamId = findNotifyingConversation(record, org)?.teamId;
      const team = org.records.getRecord(teamId)?.data;
      return team && {...describeMessage(record), values: {team: team.name}};
    },
  },
];
