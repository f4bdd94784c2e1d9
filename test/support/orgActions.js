/** Actions of a simulated phone, shared by the integration tests and Playwright. */

export const createOrg = async (phone, name = 'Harbourside Runners') => {
  const org = await phone.client.orgList.createOrg({name});
  await org.synchronize();
  return org;
};

export const joinOrg = async (phone, code) => {
  const {orgList} = phone.client;
  const org = await orgList.joinOrg(await orgList.resolveInvite(code));
  await org.synchronize();
  return org;
};

/** Creates an organisation owned by the first phone, which the others join. */
export const assembleOrg = async ([owner, ...members], name) => {
  const org = await createOrg(owner, name);
  if (members.length > 0) {
    const {code} = await org.invites.createInvite({usesLeft: members.length});
    await Promise.all(members.map(member => joinOrg(member, code)));
    await Promise.all(
      [owner, ...members].map(phone => phone.org.synchronize()),
    );
  }
};

/** Saves a record and resolves to it once it is committed. */
export const commitRecord = async (phone, record) =>
  phone.org.records.waitUntilSynced(await phone.org.records.saveRecord(record));

export const buildPost = (body, media = []) => ({
  type: 'post',
  data: {kind: media.length > 0 ? 'media' : 'text', body, media},
});
