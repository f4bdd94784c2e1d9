import {screen, userEvent} from '@testing-library/react-native';
import {buildCachedRecord} from '../../../../test/support/cachedOrg';
import {buildPost} from '../../../../test/support/orgActions';
import {renderScreen} from '../../../../test/support/renderScreen';
import {FEED_QUERY} from '../../../stores/feed/queries';
import PostDetailScreen from '../PostDetailScreen';

const POST = buildCachedRecord(buildPost('Track is closed'));

const buildChild = (type, data) =>
  buildCachedRecord({type, parentId: POST.id, data});

const renderDetail = (child, params) =>
  renderScreen(PostDetailScreen, {
    records: [POST, child],
    loadedQueries: [FEED_QUERY],
    params: {postId: POST.id, ...params},
  });

beforeEach(() => jest.useFakeTimers());

it('takes the acknowledgement of a pinned post', async () => {
  const announcement = buildChild('announcement', {});
  const org = await renderDetail(announcement);

  await userEvent.press(screen.getByRole('button', {name: 'Got it'}));

  expect(org.records.listRecords('acknowledgement')).toMatchObject([
    {parentId: announcement.id},
  ]);
});

it('expands the long comment that commentId names', async () => {
  const body = 'A long day. '.repeat(40).trim();
  const comment = buildChild('comment', {body});

  await renderDetail(comment, {commentId: comment.id});

  expect(screen.getByText(body).props.numberOfLines).toBeUndefined();
});
