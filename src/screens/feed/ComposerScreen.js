import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasDraftContent} from '../../domain/feed/posts';
import {useConfirmedAction} from '../../hooks/useConfirmedAction';
import {useDraft} from '../../hooks/useDraft';
import {useOrg} from '../../hooks/useOrg';
import DraftStatus from './components/DraftStatus';
import PostForm from './components/PostForm';
import {useAttachments} from './hooks/useAttachments';

const DRAFT_NAME = 'post';
const EMPTY_DRAFT = {body: '', media: [], mentions: []};

const ComposerScreen = () => {
  const {t} = useTranslation();
  const {media} = useOrg();
  const [draft, setDraft] = useDraft(DRAFT_NAME, EMPTY_DRAFT);
  const attachments = useAttachments({draftName: DRAFT_NAME, draft, setDraft});
  const [isRestored, setIsRestored] = useState(() => hasDraftContent(draft));

  const clearDraft = () => {
    setDraft(undefined);
    setIsRestored(false);
  };

  const [discardDraft] = useConfirmedAction(() => ({
    title: t('feed.composer.discardTitle'),
    body: t('feed.composer.discardBody'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.unsaved.keepEditing'),
    onConfirm: () => {
      clearDraft();
      return media.discardMedia(draft.media);
    },
  }));

  return (
    <PostForm
      title={t('feed.composer.title')}
      submitLabel={t('feed.composer.submit')}
      draft={draft}
      setDraft={setDraft}
      attachments={attachments}
      onSaved={clearDraft}>
      {isRestored && !attachments.isPreparing && (
        <DraftStatus
          icon="history"
          label={t('feed.composer.restored')}
          actionLabel={t('feed.composer.startAgain')}
          onPress={discardDraft}
        />
      )}
    </PostForm>
  );
};

export default ComposerScreen;
