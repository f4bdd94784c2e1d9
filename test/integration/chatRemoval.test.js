import {expect, it} from 'vitest';
import {setUpBackend} from '../support/backend';
import {commitMessage, getDirectId} from '../support/chat';

const {createOrgPhones} = setUpBackend();

it('names the reason when the recipient of a first message was removed', async () => {
  const [owner, member] = await createOrgPhones('Ada', 'Ben');
  const conversationId = getDirectId(owner, member);
  await owner.org.admin.removeMember(member.userId);
  await owner.org.synchronize();

  await expect(
    commitMessage(owner, conversationId, 'hello'),
  ).rejects.toMatchObject({code: 'recipient_unavailable'});
});
