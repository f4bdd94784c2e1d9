import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import PostForm from './components/PostForm';

/** `route.params.post` is the record as it was when the member chose Edit. */
const EditPostScreen = ({route}) => {
  const {t} = useTranslation();
  const {post} = route.params;
  const [draft, setDraft] = useState(post.data);
  const markSaved = useDiscardGuard(
    draft.body !== post.data.body || draft.media !== post.data.media,
  );

  return (
    <PostForm
      title={t('feed.composer.editTitle')}
      submitLabel={t('common.save')}
      original={post}
      draft={draft}
      setDraft={setDraft}
      onSaved={markSaved}
    />
  );
};

export default EditPostScreen;
