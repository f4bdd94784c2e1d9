import path from 'node:path';
import {buildPost, commitRecord} from './orgActions';

export const PHOTO_PATH = path.resolve('dev/seed/assets/food-espresso.jpg');
export const PHOTO_ASSET = {kind: 'photo', uri: PHOTO_PATH};

export const commitPost = (phone, body, media) =>
  commitRecord(phone, buildPost(body, media));

export const queuePost = (phone, body, media) =>
  phone.org.records.saveRecord(buildPost(body, media));

export const listPostBodies = phone =>
  phone.org.records.listRecords('post').map(post => post.data.body);

export const loadPostBodies = async phone => {
  await phone.org.synchronize();
  await phone.org.records.loadAllPages({type: 'post'});
  return listPostBodies(phone);
};
