import {describe, expect, it} from 'vitest';
import {FEED_NOTIFICATION_RULES} from '../../src/stores/notifications/rules/feed';
import {SEARCH_QUERY} from '../../src/stores/feed/queries';
import {setUpBackend} from '../support/backend';
import {commitRecord} from '../support/orgActions';
import {createNetworkError} from '../support/phone';
import {
  commitComment,
  commitPost,
  loadPostBodies,
  queuePost,
} from '../support/posts';

const {createOrgPhones} = setUpBackend();

const buildDraft = body => ({body, media: [], mentions: []});

const waitForCommit = async (phone, idPromise) =>
  phone.org.records.waitUntilSynced(await idPromise);

const waitForEmptyOutbox = phone =>
  expect.poll(() => phone.org.records.listOutboxEntries()).toEqual([]);

const loadRecords = async (phone, type) => {
  await phone.org.synchronize();
  return phone.org.records.listRecords(type);
};

/** Ada owns the organisation and has written a post that Ben's phone holds. */
const createPostFixture = async () => {
  const [owner, member] = await createOrgPhones('Ada', 'Ben');
  const post = await commitPost(owner, 'Run on Sunday');
  await member.org.synchronize();
  return {owner, member, post};
};

describe('offline', () => {
  it('ends with the last of several changes to a reaction', async () => {
    const {owner, member, post} = await createPostFixture();
    member.setOnline(false);
    for (const emoji of ['❤️', '❤️', '😂', '🎉']) {
      await member.org.feed.toggleReaction(post.id, emoji);
    }

    member.setOnline(true);
    await waitForEmptyOutbox(member);

    expect(await loadRecords(owner, 'reaction')).toMatchObject([
      {data: {emoji: '🎉'}},
    ]);
  });

  it('never sends a queued post that was deleted', async () => {
    const [phone] = await createOrgPhones('Ada');
    phone.setOnline(false);

    await phone.org.feed.deleteContent(await queuePost(phone, 'Wrong group'));

    expect(phone.org.records.listOutboxEntries()).toEqual([]);
  });

  it('deletes a queued post whose acknowledgement was lost', async () => {
    const [owner, member] = await createOrgPhones('Ada', 'Ben');
    member.client.realtime.stop();
    member.interceptRequest = async (config, sendRequest) => {
      const response = await sendRequest();
      if (config.method === 'put') {
        member.setOnline(false);
        throw createNetworkError();
      }
      return response;
    };
    const postId = await queuePost(member, 'Wrong group');
    await expect
      .poll(() => member.org.records.listOutboxEntries())
      .toMatchObject([{attemptCount: 1}]);

    await member.org.feed.deleteContent(postId);
    member.interceptRequest = (config, sendRequest) => sendRequest();
    member.setOnline(true);
    await member.org.synchronize();
    await waitForEmptyOutbox(member);

    expect(await loadPostBodies(owner)).toEqual([]);
  });

  it('keeps a comment, but not a reaction, whose post was deleted meanwhile', async () => {
    const {owner, member, post} = await createPostFixture();
    member.setOnline(false);
    await member.org.feed.toggleReaction(post.id, '❤️');
    const commentId = await member.org.feed.saveComment(
      post.id,
      buildDraft('Count me in'),
    );
    await owner.org.feed.deleteContent(post.id);
    await waitForEmptyOutbox(owner);

    member.setOnline(true);
    await expect(waitForCommit(member, commentId)).rejects.toMatchObject({
      code: 'parent_not_found',
    });
    await member.org.synchronize();

    expect(member.org.records.listOutboxEntries()).toMatchObject([
      {data: {body: 'Count me in'}},
    ]);
  });
});

it('refuses an edit that began before another edit of the post', async () => {
  const {owner, member, post} = await createPostFixture();
  const editPost = body =>
    waitForCommit(owner, owner.org.feed.savePost(buildDraft(body), post));
  await editPost('Run on Saturday');

  await expect(editPost('Run on Friday')).rejects.toMatchObject({
    code: 'version_conflict',
  });
  expect(await loadPostBodies(member)).toEqual(['Run on Saturday']);
});

it('replaces the announcement when another post is pinned', async () => {
  const {owner, member, post} = await createPostFixture();
  const nextPost = await commitPost(owner, 'Track closed');
  await owner.org.feed.pinPost(post.id);

  await owner.org.feed.pinPost(nextPost.id);
  await waitForEmptyOutbox(owner);

  expect(await loadRecords(member, 'announcement')).toMatchObject([
    {parentId: nextPost.id},
  ]);
});

describe('searching older posts', () => {
  /** Returns the client of a phone whose cache lacks a post, its comment and a reaction to each. */
  const createSearchFixture = async () => {
    const [phone] = await createOrgPhones('Ada');
    const {orgId} = phone.org;
    const post = await commitPost(phone, 'Run on Sunday');
    const comment = await commitComment(phone, post, 'Bring water');
    for (const {id} of [post, comment]) {
      await commitRecord(phone, {
        type: 'reaction',
        parentId: id,
        data: {emoji: '🎉'},
      });
    }
    await phone.client.session.signOut();
    await phone.signIn();
    await phone.client.orgList.refreshOrgs();
    await phone.client.orgList.openOrg(orgId);
    await phone.org.synchronize();
    return phone.org;
  };

  it('downloads posts and comments, but no reactions', async () => {
    const {feed, records} = await createSearchFixture();

    await feed.loadOlderPosts();

    expect(
      ['post', 'comment', 'reaction'].map(
        type => records.listRecords(type).length,
      ),
    ).toEqual([1, 1, 0]);
    expect(feed.hasOlderPosts()).toBe(false);
  });

  it('is still offered when every post is cached without its comments', async () => {
    const {feed, records} = await createSearchFixture();

    await records.loadAllPages(SEARCH_QUERY);

    expect(feed.hasOlderPosts()).toBe(true);
  });
});

describe('notification rules', () => {
  const findKind = async (phone, record, previous) => {
    for (const rule of FEED_NOTIFICATION_RULES) {
      if (
        rule.recordType === record.type &&
        (await rule.matchChange({record, previous}, phone.org))
      ) {
        return rule.kind;
      }
    }
    return null;
  };

  it.each([
    ['Hello all', 'post'],
    ['Hello @Ben', 'mention'],
  ])('classify the new post %j as %s', async (body, expectedKind) => {
    const [owner, member] = await createOrgPhones('Ada', 'Ben');

    const post = await waitForCommit(
      owner,
      owner.org.feed.savePost(buildDraft(body)),
    );

    expect(await findKind(member, post)).toBe(expectedKind);
  });

  it.each([
    ['Run on Saturday', null],
    ['Run with @Ben', 'mention'],
  ])('classify the edit %j as %s', async (body, expectedKind) => {
    const {owner, member, post} = await createPostFixture();

    const editedPost = await waitForCommit(
      owner,
      owner.org.feed.savePost(buildDraft(body), post),
    );

    expect(await findKind(member, editedPost, post)).toBe(expectedKind);
  });

  it('ignore an edit of an old post that is not on the phone', async () => {
    const {member, post} = await createPostFixture();
    const editedPost = {
      ...post,
      version: 2,
      createdAt: '2020-01-01T09:00:00.000Z',
    };

    expect(await findKind(member, editedPost)).toBeNull();
  });

  it("report a comment to the post's author only", async () => {
    const [owner, member, otherMember] = await createOrgPhones(
      'Ada',
      'Ben',
      'Cy',
    );
    const post = await commitPost(owner, 'Run on Sunday');

    const comment = await waitForCommit(
      member,
      member.org.feed.saveComment(post.id, buildDraft('Yes')),
    );

    expect(await findKind(owner, comment)).toBe('comment');
    expect(await findKind(otherMember, comment)).toBeNull();
  });
});
