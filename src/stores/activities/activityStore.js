import {summarizeDraft} from '../../domain/activities/activityDraft';
import {TEMPLATE_DEFAULTS} from '../../domain/activities/activityTemplates';
import {generateRound, hasPack} from '../../domain/activities/questionPacks';
import {AppError} from '../../domain/appError';
import {parseRecordData} from '../../domain/records';
import {encodeRecordData} from '../../services/crypto/envelope';
import {generateId} from '../../services/crypto/primitives';

const RECENT_RESULT_COUNT = 30;

export const RECENT_RESULTS_QUERY = {
  type: 'game_result',
  limit: RECENT_RESULT_COUNT,
  includeChildren: false,
};

export const createActivityStore = org => {
  const {records} = org;

  const getQuestionSet = activityId =>
    records.listRecords('question_set', activityId)[0]?.data;

  const serializeSavedQuestions = activityId =>
    JSON.stringify(getQuestionSet(activityId)?.questions ?? []);

  const saveQuestionSet = (activityId, data) =>
    records.saveRecord({type: 'question_set', parentId: activityId, data});

  /** Oldest first: the questions of the latest games, then those of the user's activities in the event. */
  const listRecentSourceIds = eventId => [
    ...records
      .listRecords('game_result')
      .slice(-RECENT_RESULT_COUNT)
      .flatMap(result => result.data.sourceIds),
    ...records
      .listRecords('activity', eventId)
      .flatMap(activity => getQuestionSet(activity.id)?.questions ?? [])
      .map(question => question.sourceId),
  ];

  /** Takes the options of `generateRound`. */
  const drawQuestions = ({eventId, ...options}) =>
    generateRound({...options, recentSourceIds: listRecentSourceIds(eventId)});

  const drawDefaultRound = async (eventId, template) => {
    // A round must be available offline, where only the cached results are known.
    await Promise.allSettled([
      records.getQueryProgress(RECENT_RESULTS_QUERY) ??
        records.loadNextPage(RECENT_RESULTS_QUERY),
    ]);
    return drawQuestions({eventId, template});
  };

  return {
    drawQuestions,

    buildNewDraft: async ({eventId, template, title}) => {
      const activityId = generateId();
      return {
        ...TEMPLATE_DEFAULTS[template],
        activityId,
        eventId,
        template,
        title,
        questions: hasPack(template)
          ? await drawDefaultRound(eventId, template)
          : [],
        hasAuthorSeenAnswers: template === 'custom',
        baseQuestionsJson: serializeSavedQuestions(activityId),
      };
    },

    /** The activity and its question set must be loaded. */
    buildEditDraft: activityId => {
      const {parentId, data} = records.getRecord(activityId);
      return {
        ...data,
        activityId,
        eventId: parentId,
        timeLimitSec:
          data.timeLimitSec ?? TEMPLATE_DEFAULTS[data.template].timeLimitSec,
        questions: [],
        hasAuthorSeenAnswers: data.template === 'custom',
        ...getQuestionSet(activityId),
        baseQuestionsJson: serializeSavedQuestions(activityId),
      };
    },

    /** Resolves to the id of the question set, which is the last record to sync. */
    saveDraft: async draft => {
      const {activityId, eventId} = draft;
      if (serializeSavedQuestions(activityId) !== draft.baseQuestionsJson) {
        throw new AppError(
          'version_conflict',
          `The questions of activityId ${activityId} changed after the draft was built`,
        );
      }
      // Both throw before the first write, so an activity is never queued without its questions.
      const questionSet = parseRecordData('question_set', {
        questions: draft.questions,
        hasAuthorSeenAnswers:
          draft.hasAuthorSeenAnswers ||
          getQuestionSet(activityId)?.hasAuthorSeenAnswers,
      });
      encodeRecordData(questionSet);

      await records.saveRecord({
        type: 'activity',
        id: activityId,
        parentId: eventId,
        data: summarizeDraft(draft),
      });
      return saveQuestionSet(activityId, questionSet);
    },

    /** Written at once, so that discarding the draft does not undo it. An unsaved activity needs no write. */
    markAnswersSeen: async activityId => {
      const questionSet = getQuestionSet(activityId);
      if (questionSet) {
        await saveQuestionSet(activityId, {
          ...questionSet,
          hasAuthorSeenAnswers: true,
        });
      }
    },

    /** Adds or replaces the user's photo, and resolves to the record's id. */
    submitPhoto: async (activityId, asset) =>
      records.saveRecord({
        type: 'photo_submission',
        parentId: activityId,
        data: {media: await org.media.prepareMedia(asset)},
      }),
  };
};
