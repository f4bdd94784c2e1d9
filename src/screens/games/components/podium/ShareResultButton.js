import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirmedAction} from '../../../../hooks/useConfirmedAction';
import {useOrg} from '../../../../hooks/useOrg';
import {formatResultPost} from '../../../../i18n/gameFormatters';
import GameButton from '../GameButton';

const ShareResultButton = ({result, ...props}) => {
  const {t} = useTranslation();
  const {records} = useOrg();
  const [isShared, setIsShared] = useState(false);

  const [shareResult] = useConfirmedAction(() => {
    const body = formatResultPost(result);
    return {
      title: t('games.podium.shareTitle'),
      body,
      confirmLabel: t('games.podium.post'),
      isDestructive: false,
      onConfirm: async () => {
        await records.saveRecord({type: 'post', data: {kind: 'text', body}});
        setIsShared(true);
      },
    };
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
