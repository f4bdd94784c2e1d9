import path from 'node:path';
import axios from 'axios';
import {DateTime} from 'luxon';
import {GOOGLE_URL} from '../urls';

export const getAssetPath = fileName =>
  path.join(__dirname, 'assets', fileName);

export const prepareDemoPhotos = (org, names) =>
  Promise.all(
    names.map(name =>
      org.media.prepareMedia({kind: 'photo', uri: getAssetPath(`${name}.jpg`)}),
    ),
  );

/** Saves a record through the real client. `age`, a Luxon duration such as `{hours: 2}`, backdates it. */
export const seedRecord = async (org, record, age) => {
  const id = await org.records.saveRecord(record);
  await org.records.waitUntilSynced(id);
  if (age) {
    await axios.put(`${GOOGLE_URL}/dev/records/${id}/created-at`, {
      createdAt: DateTime.now().minus(age).toISO(),
    });
  }
  return id;
};
