import {useTranslation} from 'react-i18next';
import {useDraft} from '../../hooks/useDraft';
import PostForm from './components/PostForm';

const EMPTY_DRAFT = {body: '', media: [], mentions: []};

const ComposerScreen = () => {
  const {t} = useTranslation();
  const [draft, setDraft] = useDraft('post', EMPTY_DRAFT);

  return (
    <PostForm
      title={t('feed.composer.title')}
      submitLabel={t('feed.composer.submit')}
      draft={draft}
      setDraft={setDraft}
      onSaved={() => setDraft(undefined)}
    />
  );
};

export default ComposerScreen;
