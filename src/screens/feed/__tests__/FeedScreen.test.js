import {fireEventAsync, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {buildCachedRecord} from '../../../../test/support/cachedOrg';
import {buildPost} from '../../../../test/support/orgActions';
import {renderScreen} from '../../../../test/support/renderScreen';
import {FEED_QUERY} from '../../../stores/feed/queries';
import FeedScreen from '../FeedScreen';

// FlashList's test set-up measures the list as 900 dp and each row as 100 dp.
const VISIBLE_ROW_COUNT = 9;

const mockOnRowRender = jest.fn();

// The profiler reports a render of any component inside the real row.
jest.mock('../components/PostRow', () => {
  const {Profiler} = require('react');
  const PostRow = jest.requireActual('../components/PostRow').default;
  return ({post}) => (
    <Profiler id={post.data.body} onRender={mockOnRowRender}>
      <PostRow post={post} />
    </Profiler>
  );
});

const listRenderedRows = () => [
  ...new Set(mockOnRowRender.mock.calls.map(([body]) => body)),
];

const buildPosts = postCount =>
  Array.from({length: postCount}, (_, index) =>
    buildCachedRecord(buildPost(`Post ${index + 1}`)),
  );

const renderFeed = (records, options) =>
  renderScreen(FeedScreen, {records, loadedQueries: [FEED_QUERY], ...options});

beforeEach(() => {
  jest.useFakeTimers();
  mockOnRowRender.mockClear();
});

describe('a feed of 5,000 posts', () => {
  it('mounts only the rows near the viewport', async () => {
    await renderFeed(buildPosts(5000));

    expect(screen.getByText('Post 5000')).toBeOnTheScreen();
    expect(listRenderedRows().length).toBeLessThan(2 * VISIBLE_ROW_COUNT);
  });

  it('mounts no more rows after scrolling to the middle', async () => {
    await renderFeed(buildPosts(5000), {snapshot: {plan: 'pro'}});

    await fireEventAsync.scroll(screen.getByTestId('feed-list'), {
      nativeEvent: {contentOffset: {x: 0, y: 500_000}},
    });

    expect(screen.queryAllByText(/^Post 2\d{3}$/)).not.toEqual([]);
    expect(screen.getAllByTestId('post-synced').length).toBeLessThan(
      2 * VISIBLE_ROW_COUNT,
    );
  });

  it('re-renders one row for one reaction', async () => {
    await renderFeed(buildPosts(5000));
    mockOnRowRender.mockClear();

    await fireEventAsync.press(screen.getAllByLabelText('Like')[1]);

    expect(screen.getByLabelText('Like, 1')).toBeChecked();
    expect(listRenderedRows()).toEqual(['Post 4999']);
  });
});

describe('ads', () => {
  const createAdSlot = () => jest.fn(() => <View testID="ad" />);

  it('follow the eighth post on the free plan', async () => {
    await renderFeed(buildPosts(9), {adapters: {AdSlot: createAdSlot()}});

    const testIds = screen
      .getAllByTestId(/^(ad|post-synced)$/)
      .map(row => row.props.testID);

    expect(testIds.indexOf('ad')).toBe(8);
  });

  it('receive no props', async () => {
    const AdSlot = createAdSlot();

    await renderFeed(buildPosts(8), {adapters: {AdSlot}});

    expect(AdSlot.mock.lastCall[0]).toEqual({});
  });

  it('are absent on the Pro plan', async () => {
    const AdSlot = createAdSlot();

    await renderFeed(buildPosts(9), {
      adapters: {AdSlot},
      snapshot: {plan: 'pro'},
    });

    expect(AdSlot).not.toHaveBeenCalled();
  });
});

describe('a post', () => {
  it('opens a link on tap', async () => {
    const links = {openUrl: jest.fn(async () => {})};
    await renderFeed([buildCachedRecord(buildPost('See example.com/route.'))], {
      adapters: {links},
    });

    await fireEventAsync.press(screen.getByText('example.com/route'));

    expect(links.openUrl).toHaveBeenCalledWith('https://example.com/route');
  });

  it('collapses long text until Show more is tapped', async () => {
    const body = 'A long day. '.repeat(40).trim();
    await renderFeed([buildCachedRecord(buildPost(body))]);
    expect(screen.getByText(body)).toHaveProp('numberOfLines', 5);

    await fireEventAsync.press(screen.getByText('Show more'));

    expect(screen.getByText(body).props.numberOfLines).toBeUndefined();
  });

  it('takes no reaction from a member while the organisation is paused', async () => {
    await renderFeed(buildPosts(1), {snapshot: {isPaused: true}});

    expect(screen.getByLabelText('Like')).toBeDisabled();
    expect(screen.queryByLabelText('Add a reaction')).toBeNull();
  });
});
