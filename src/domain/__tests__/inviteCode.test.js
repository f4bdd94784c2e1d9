import {normalizeInviteCode} from '../inviteCode';

it.each([
  'K7QM4XPD',
  'k7qm-4xpd',
  ' K7QM 4XPD ',
  'K7QM\u00A04XPD\n',
  'K7QM–4XPD',
  'Ｋ７ＱＭ４ＸＰＤ',
  'ourfold://join/K7QM4XPD',
  'Join us on Ourfold: ourfold://join/K7QM4XPD\nOr type in the code K7QM 4XPD.',
])('reads %j as K7QM4XPD', text => {
  expect(normalizeInviteCode(text)).toBe('K7QM4XPD');
});

it('reads O as 0, and I or L as 1', () => {
  expect(normalizeInviteCode('Oo1I-lLi0')).toBe('00111110');
});

it.each([
  '',
  'K7QM4XP',
  'K7QM4XPDD',
  'K7QM4XPU',
  'ourfold://auth?code=K7QM4XPD',
])('rejects %j', text => {
  expect(normalizeInviteCode(text)).toBeNull();
});
