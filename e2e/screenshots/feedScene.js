import {test as baseTest} from '../support/fixtures';

export const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';
export const ARABIC_TEXT =
  'مرحبا بالجميع! نلتقي يوم الأحد عند المنارة في الثامنة صباحا 🏃‍♀️';

export const test = baseTest.extend({
  /** A member's page on the empty feed, with the simulated phones of that member and of the owner. */
  scene: async ({createOrgPhones, openAs}, provide) => {
    const [owner, member] = await createOrgPhones(LONG_NAME, 'Maya Okafor');
    const page = await openAs(member.account);
    await page.getByText('No posts yet').waitFor();
    await provide({page, owner, member});
  },
});
