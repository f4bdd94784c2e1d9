import isEqual from 'lodash/isEqual';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import PostForm from './components/PostForm';
import {useAttachments} from './hooks/useAttachments';

/** `route.params.post` is the record as it was when the member chose Edit. */
const EditPostScreen = ({route}) => {
  const {t} = useTranslation();
  const {post} = route.params;
  const [draft, setDraft] = useState(post.data);
  const attachments = useAttachments({
    draftName: route.key,
    draft,
    setDraft,
    savedMedia: post.data.media,
  });
  const hasChanges =
    draft.body.trim() !== post.data.body ||
    !isEqual(draft.media, post.data.media);
  const markSaved = useDiscardGuard(hasChanges || attachments.isPreparing);

  return (
    <PostForm
      title={t('feed.composer.editTitle')}
      submitLabel={t('common.save')}
      original={post}
      draft={draft}
      setDraft={setDraft}
      attachments={attachments}
      hasChanges={hasChanges}
      onSaved={markSaved}
    />
  );
};

export default EditPostScreen;
