import {groupGuestIds} from '../guests';

describe('groupGuestIds', () => {
  it('groups current members only, with those who have not replied', () => {
    const rsvps = ['ada', 'removed'].map(authorId => ({
      authorId,
      data: {response: 'yes'},
    }));

    expect(groupGuestIds(rsvps, [{userId: 'ada'}, {userId: 'ben'}])).toEqual({
      yes: ['ada'],
      maybe: [],
      no: [],
      none: ['ben'],
    });
  });
});
