import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import {useOrg} from '../../../../hooks/useOrg';
import {useOverlays} from '../../../../hooks/useOverlays';
import {formatResultPost} from '../../gameText';
import GameButton from '../GameButton';

const ShareResultButton = ({result, ...props}) => {
  const {t} = useTranslation();
  const {records} = useOrg();
  const {confirmAction} = useOverlays();
  const [isShared, setIsShared] = useState(false);

  const [shareResult] = useAsyncAction(async () => {
    const body = formatResultPost(result);
    const isConfirmed = await confirmAction({
      title: t('games.podium.shareTitle'),
      body,
      confirmLabel: t('games.podium.post'),
    });
    if (isConfirmed) {
      await records.saveRecord({type: 'post', data: {kind: 'text', body}});
      setIsShared(true);
    }
  });

  return (
    <GameButton
      icon={isShared ? 'check' : 'share-outline'}
      label={t(isShared ? 'games.podium.shared' : 'games.podium.share')}
      isDisabled={isShared}
      onPress={shareResult}
      {...props}
    />
  );
};

export default ShareResultButton;
