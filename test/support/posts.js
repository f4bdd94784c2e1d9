import path from 'node:path';
import {buildPost, commitRecord} from './orgActions';

export const PHOTO_PATH = path.resolve('dev/seed/assets/food-espresso.jpg');
export const PHOTO_ASSET = {kind: 'photo', uri: PHOTO_PATH};
export const VIDEO_ASSET = {
  kind: 'video',
  uri: path.resolve('dev/seed/assets/demo-video.mp4'),
};

export const commitPost = (phone, body, media) =>
  commitRecord(phone, buildPost(body, media));

export const commitPoll = (phone, body, pollOptions) =>
  commitRecord(phone, {type: 'post', data: {kind: 'poll', body, pollOptions}});

export const commitComment = (phone, post, body) =>
  commitRecord(phone, {type: 'comment', parentId: post.id, data: {body}});

export const commitNumberedPosts = async (phone, postCount) => {
  for (let number = 1; number <= postCount; number++) {
    await commitPost(phone, `Training note ${number}.`);
  }
};

export const queuePost = (phone, body, media) =>
  phone.org.records.saveRecord(buildPost(body, media));

export const listPostBodies = phone =>
  phone.org.records.listRecords('post').map(post => post.data.body);

export const loadPostBodies = async phone => {
  await phone.org.synchronize();
  await phone.org.records.loadAllPages({type: 'post'});
  return listPostBodies(phone);
};
