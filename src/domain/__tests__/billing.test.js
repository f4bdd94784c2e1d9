import {countFreeMonths, findPurchaseTarget} from '../billing';

describe('countFreeMonths', () => {
  it.each([
    [190, 19, 2],
    [191, 19, 1],
    [240, 19, 0],
  ])('for %s a year and %s a month is %s', (yearly, monthly, expected) => {
    const products = [
      {id: 'pro_monthly', priceMicros: monthly * 1e6},
      {id: 'pro_yearly', priceMicros: yearly * 1e6},
    ];

    expect(countFreeMonths(products)).toBe(expected);
  });

  it('is 0 without a monthly product', () => {
    expect(countFreeMonths([{id: 'pro_yearly', priceMicros: 1e6}])).toBe(0);
  });
});

describe('findPurchaseTarget', () => {
  const buildOrg = (id, overrides) => ({
    id,
    ownerId: 'user',
    role: 'admin',
    plan: 'free',
    ...overrides,
  });

  it.each([
    ['its own free organisation', [buildOrg('b'), buildOrg('a')], 'a'],
    ['the only owned organisation when its own is gone', [buildOrg('b')], 'b'],
    ['none among several others', [buildOrg('b'), buildOrg('c')], undefined],
    ['none when its own is on Pro', [buildOrg('a', {plan: 'pro'})], undefined],
    ['none after a demotion', [buildOrg('a', {role: 'member'})], undefined],
  ])('selects %s', (description, orgs, expectedId) => {
    expect(findPurchaseTarget({accountToken: 'a'}, orgs, 'user')?.id).toBe(
      expectedId,
    );
  });
});
