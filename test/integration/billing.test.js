import {describe, expect, it, vi} from 'vitest';
import {setUpBackend} from '../support/backend';
import {createOrg} from '../support/orgActions';
import {createNetworkError} from '../support/phone';

const {createOrgPhones} = setUpBackend();

const purchasePro = phone =>
  phone.client.billing.purchasePro(phone.org.orgId, 'pro_yearly');

const expectPro = phone =>
  expect.poll(() => phone.org.snapshot.getSnapshot().plan).toBe('pro');

it('takes no payment while the server is unreachable', async () => {
  const [owner] = await createOrgPhones('Maya Okafor');
  owner.setOnline(false);

  await expect(purchasePro(owner)).rejects.toMatchObject({
    code: 'network_error',
  });
  expect(await owner.adapters.billing.restore()).toEqual([]);
});

it('submits a paid purchase again after a lost request and a restart', async () => {
  const [owner] = await createOrgPhones('Maya Okafor');
  const {interceptRequest} = owner;
  owner.interceptRequest = (config, sendRequest) =>
    config.url.endsWith('/subscription')
      ? Promise.reject(createNetworkError())
      : sendRequest();
  expect(await purchasePro(owner)).toBe('unconfirmed');
  owner.interceptRequest = interceptRequest;

  await owner.restartApp();

  await expectPro(owner);
});

it('refuses a second organisation before the store charges for it', async () => {
  const [owner] = await createOrgPhones('Maya Okafor');
  await purchasePro(owner);
  await createOrg(owner, 'Tuesday Choir');
  const purchaseSpy = vi.spyOn(owner.adapters.billing, 'purchase');

  await expect(purchasePro(owner)).rejects.toMatchObject({
    code: 'purchase_in_use',
  });
  expect(purchaseSpy).not.toHaveBeenCalled();
});

it('moves Pro to the organisation that replaces a deleted one', async () => {
  const [owner] = await createOrgPhones('Maya Okafor');
  await purchasePro(owner);
  await owner.client.orgList.deleteOrg(owner.org.orgId);

  await createOrg(owner, 'Tuesday Choir');

  await expectPro(owner);
});

describe('Recreate keeps Pro', () => {
  const recreateOrg = async (owner, replacedOrgId) => {
    const org = await owner.client.orgList.createOrg({
      name: 'Harbourside Runners',
      replacedOrgId,
    });
    await org.synchronize();
  };

  it('that the owner bought', async () => {
    const [owner] = await createOrgPhones('Maya Okafor');
    await purchasePro(owner);

    await recreateOrg(owner, owner.org.orgId);

    await expectPro(owner);
  });

  it('when the owner has a second organisation', async () => {
    const [owner] = await createOrgPhones('Maya Okafor');
    const {orgId} = owner.org;
    await purchasePro(owner);
    await createOrg(owner, 'Tuesday Choir');

    await recreateOrg(owner, orgId);

    await expectPro(owner);
  });

  it('that was bought by an admin who owns another organisation', async () => {
    const [owner, admin] = await createOrgPhones('Maya Okafor', 'Tom Whitlock');
    await owner.org.admin.setRole(admin.userId, 'admin');
    await purchasePro(admin);
    await createOrg(admin, 'Tuesday Choir');

    await recreateOrg(owner, owner.org.orgId);

    await expectPro(owner);
  });

  it('through a later Restore purchase', async () => {
    const [owner] = await createOrgPhones('Maya Okafor');
    await purchasePro(owner);
    await recreateOrg(owner, owner.org.orgId);

    await owner.client.billing.restorePro(owner.org.orgId);

    await expectPro(owner);
  });
});
