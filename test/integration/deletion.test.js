import {expect, it} from 'vitest';
import {setUpBackend} from '../support/backend';
import {loadPostBodies, queuePost} from '../support/posts';

const {createOrgPhones} = setUpBackend();

it('deletes a post offline whose first attempt was committed just before the app was killed', async () => {
  const [owner, member] = await createOrgPhones('Ada', 'Ben');
  const {interceptRequest} = member;
  member.client.realtime.stop();
  member.interceptRequest = (config, sendRequest) =>
    sendRequest().then(() => new Promise(() => {}));
  const postId = await queuePost(member, 'regretted');
  await expect.poll(() => loadPostBodies(owner)).toEqual(['regretted']);
  member.setOnline(false);
  member.interceptRequest = interceptRequest;
  await member.restartApp();

  await member.org.feed.deleteContent(postId);
  member.setOnline(true);
  await member.org.records.waitUntilSynced(postId);

  expect(await loadPostBodies(owner)).toEqual([]);
});
