import {buildBabyPhotoQuestions} from '../../domain/activities/babyPhotoQuestions';
import {
  hasPack,
  isUneditedPackQuestion,
} from '../../domain/activities/questionPacks';
import {AppError} from '../../domain/appError';
import {deriveRecordId} from '../../domain/records';
import {decryptRecord} from '../../services/sync/decryptRecord';

const PAGE_SIZE = 100;

/** Bypasses the cache, which remembers a query as complete although a host can read more while hosting. Newest first. */
const fetchRecords = async (org, query) => {
  const records = [];
  let page;
  do {
    page = await org.client.api.listRecords(org.orgId, {
      ...query,
      before: page?.cursor,
      limit: PAGE_SIZE,
      includeChildren: false,
    });
    records.push(
      ...(await Promise.all(
        page.records.map(record => decryptRecord(org, record)),
      )),
    );
  } while (page.hasMore);
  return records.filter(record => record.data);
};

/** An author who hosts straight after saving may still have the questions in the outbox. */
const fetchQuestionSet = async (org, activityId) => {
  const query = {type: 'question_set', parentId: activityId};
  await org.records.waitUntilSynced(deriveRecordId(org.orgId, query));
  const [questionSet] = await fetchRecords(org, query);
  return questionSet;
};

const buildPhotoRound = async (org, {id, data}) =>
  buildBabyPhotoQuestions({
    submissions: await fetchRecords(org, {
      type: 'photo_submission',
      parentId: id,
    }),
    members: org.members.store.getState().members,
    questionCount: data.questionCount,
    timeLimitSec: data.timeLimitSec,
  });

/** Resolves to `{activity, questions, spectatorId?}`. A rematch of unedited pack questions draws new ones. */
export const loadRound = async (org, activityId, {isRematch}) => {
  const [[activityRecord], questionSet] = await Promise.all([
    fetchRecords(org, {type: 'activity', id: activityId}),
    fetchQuestionSet(org, activityId),
  ]);
  const activity = activityRecord?.data;
  const isPhotoRound = activity?.template === 'baby_photo';
  const questions = isPhotoRound
    ? await buildPhotoRound(org, activityRecord)
    : questionSet?.data.questions;
  if (!activity || !questions?.length) {
    throw new AppError(
      isPhotoRound ? 'no_baby_photos' : 'no_questions',
      `activityId ${activityId} has no readable questions`,
    );
  }
  if (
    isRematch &&
    hasPack(activity.template) &&
    questions.every(question =>
      isUneditedPackQuestion(activity.template, question),
    )
  ) {
    return {
      activity,
      questions: org.activities.drawQuestions({
        eventId: activityRecord.parentId,
        template: activity.template,
        questionCount: questions.length,
        timeLimitSec: questions[0].timeLimitSec,
      }),
    };
  }
  const spectatorId = questionSet?.data.hasAuthorSeenAnswers
    ? questionSet.authorId
    : undefined;
  return {activity, questions, spectatorId};
};
