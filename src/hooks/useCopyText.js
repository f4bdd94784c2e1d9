import {useTranslation} from 'react-i18next';
import {useAsyncAction} from './useAsyncAction';
import {useAdapters} from './useClient';
import {useOverlays} from './useOverlays';

/** Returns `copyText(text)`, which confirms with a snackbar. */
export const useCopyText = () => {
  const {t} = useTranslation();
  const {clipboard} = useAdapters();
  const {showSnackbar} = useOverlays();
  const [copyText] = useAsyncAction(async text => {
    await clipboard.setText(text);
    showSnackbar(t('common.copied'));
  });
  return copyText;
};
