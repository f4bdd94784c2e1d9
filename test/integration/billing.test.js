import {expect, it, vi} from 'vitest';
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
