import {evaluateFailure, selectSendableEntries} from '../outboxRules';

const buildEntry = (id, overrides) => ({
  id,
  type: 'post',
  parentId: null,
  attemptCount: 0,
  failureCount: 0,
  errorCode: null,
  ...overrides,
});
const selectSendableIds = entries =>
  selectSendableEntries(entries).map(entry => entry.id);

describe('selectSendableEntries', () => {
  it('sends only the first write of each parent', () => {
    const entries = [
      buildEntry('a', {parentId: 'p'}),
      buildEntry('b', {parentId: 'p'}),
      buildEntry('c', {parentId: 'q'}),
    ];

    expect(selectSendableIds(entries)).toEqual(['a', 'c']);
  });

  it('holds a child until its parent is committed', () => {
    expect(
      selectSendableIds([
        buildEntry('post'),
        buildEntry('comment', {parentId: 'post'}),
      ]),
    ).toEqual(['post']);
  });

  it('lets a failed entry block its children only', () => {
    const entries = [
      buildEntry('failed', {errorCode: 'forbidden'}),
      buildEntry('child', {parentId: 'failed'}),
      buildEntry('sibling'),
    ];

    expect(selectSendableIds(entries)).toEqual(['sibling']);
  });
});

describe('evaluateFailure', () => {
  it.each([
    [{code: 'network_error'}, true],
    [{status: 401}, false],
    [{status: 429}, false],
    [{status: 503, retryAfterSec: 5}, false],
    [{status: 409, code: 'org_disconnected'}, false],
  ])('does not count %j when isOffline is %s', (error, isOffline) => {
    expect(
      evaluateFailure(buildEntry('a', {failureCount: 4}), error, isOffline),
    ).toMatchObject({failureCount: 4, errorCode: null});
  });

  it.each([
    [3, null],
    [4, 'timeout'],
  ])(
    'after %i earlier failures, a timeout sets errorCode to %s',
    (failureCount, expectedCode) => {
      expect(
        evaluateFailure(
          buildEntry('a', {failureCount}),
          {code: 'timeout'},
          false,
        ).errorCode,
      ).toBe(expectedCode);
    },
  );

  it.each([
    {status: 403, code: 'org_paused'},
    {status: 507, code: 'drive_full'},
  ])('fails at once on %j', error => {
    expect(evaluateFailure(buildEntry('a'), error, false).errorCode).toBe(
      error.code,
    );
  });
});
