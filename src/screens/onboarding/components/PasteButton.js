import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useAdapters} from '../../../hooks/useClient';
import {useOverlays} from '../../../hooks/useOverlays';

/** Calls `onPaste(text)`, unless the clipboard holds no text. */
const PasteButton = ({onPaste}) => {
  const {t} = useTranslation();
  const {clipboard} = useAdapters();
  const {showSnackbar} = useOverlays();
  const [pasteText] = useAsyncAction(async () => {
    const text = (await clipboard.getText()).trim();
    if (text) {
      onPaste(text);
    } else {
      showSnackbar(t('onboarding.paste.empty'));
    }
  });

  return (
    <Button
      isCompact
      variant="secondary"
      label={t('onboarding.paste.action')}
      onPress={pasteText}
    />
  );
};

export default PasteButton;
