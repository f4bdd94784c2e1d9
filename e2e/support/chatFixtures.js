import {
  commitDirectMessage,
  commitMessage,
  createTeamChat,
} from '../../test/support/chat';
import {getMessage, openChat} from './chat';
import {expect, test as baseTest} from './fixtures';

export const NAMES = ['Maya Okafor', 'Tom Whitlock', 'Dan Kerr'];

export const test = baseTest.extend({
  /** Tom's page, open on his conversation with Maya, the only admin, who has written "Lunch?". */
  chat: async ({openAs, createOrgPhones}, provide) => {
    const [maya, tom] = await createOrgPhones(...NAMES.slice(0, 2));
    const {id, parentId} = await commitDirectMessage(maya, tom, 'Lunch?');
    const page = await openAs(tom.account);
    await openChat(page, 'Maya Okafor');
    await getMessage(page, 'Lunch?').waitFor();
    await provide({page, maya, tom, conversationId: parentId, messageId: id});
  },

  /** Tom's page, open on a team conversation with 60 unread messages from Maya. */
  teamChat: async ({openAs, createOrgPhones}, provide) => {
    const [maya, tom] = await createOrgPhones(...NAMES.slice(0, 2));
    const {conversationId} = await createTeamChat(maya, [maya, tom]);
    for (let index = 1; index <= 60; index++) {
      await commitMessage(maya, conversationId, `Lap ${index}.`);
    }
    const page = await openAs(tom.account);
    await page.getByRole('tab', {name: 'Chats, 60 new'}).waitFor();
    await openChat(page, 'Coaches');
    await expect(getMessage(page, 'Lap 1.')).toBeInViewport();
    await provide({page, maya, conversationId});
  },
});
