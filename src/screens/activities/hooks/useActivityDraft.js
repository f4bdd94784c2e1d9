import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDraft} from '../../../hooks/useDraft';
import {useOrg} from '../../../hooks/useOrg';

/** Returns `[draft, editDraft]`. `editDraft(getChanges)` merges the changes and marks the draft as edited. */
export const useActivityDraft = draftName => {
  const [draft, setDraft] = useDraft(draftName, null);
  const editDraft = getChanges =>
    setDraft(current => ({...current, isEdited: true, ...getChanges(current)}));
  return [draft, editDraft];
};

/**
 * Holds a draft while the editor is mounted, and returns its name. A draft that outlived the app or the session
 * is resumed.
 */
export const useDraftLifecycle = ({eventId, template, activityId}) => {
  const {t} = useTranslation();
  const org = useOrg();
  const draftName = `activity:${eventId}:${activityId ?? template}`;
  const hasDraft = useActivityDraft(draftName)[0] !== null;

  useEffect(() => {
    let isCurrent = true;
    const buildDraft = async () =>
      activityId
        ? org.activities.buildEditDraft(activityId)
        : org.activities.buildNewDraft({
            eventId,
            template,
            title: t(`activities.templates.${template}.name`),
          });
    if (!hasDraft) {
      buildDraft().then(
        draft => isCurrent && org.drafts.setDraft(draftName, draft),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [activityId, draftName, eventId, hasDraft, org, t, template]);

  useEffect(
    () => () => {
      if (!org.isClosed) {
        org.drafts.setDraft(draftName, undefined);
      }
    },
    [draftName, org],
  );

  return draftName;
};
