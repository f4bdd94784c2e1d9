import {describeFailure} from '../failures';

it.each([
  [
    'an unsent message',
    {type: 'message', errorCode: 'drive_full'},
    {kind: 'message', errorCode: 'drive_full', canRetry: true},
  ],
  [
    'a late edit',
    {type: 'message', sequence: 1, errorCode: 'edit_window_closed'},
    {kind: 'edit', errorCode: 'edit_window_closed', canRetry: false},
  ],
  [
    'a late deletion',
    {
      type: 'message',
      sequence: 1,
      isDeletionFailed: true,
      errorCode: 'forbidden',
    },
    {kind: 'deletion', errorCode: 'edit_window_closed', canRetry: false},
  ],
  [
    'a reaction to a deleted message',
    {type: 'reaction', errorCode: 'parent_not_found'},
    {kind: 'reaction', errorCode: 'parent_not_found', canRetry: false},
  ],
])('describes the failure of %s', (label, record, expected) => {
  expect(describeFailure(record)).toEqual(expected);
});
