import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import StateView from '../../../components/StateView';
import {useCanWrite, useIsAdmin} from '../../../hooks/useOrg';

/** `onLoadOlder` is given when every loaded post was deleted or is unreadable, but older ones exist. */
const EmptyFeed = ({onLoadOlder}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const isAdmin = useIsAdmin();

  return (
    <StateView
      illustration="empty-feed"
      title={t('feed.emptyTitle')}
      body={t('feed.emptyBody')}>
      {canWrite && (
        <Button
          icon="pencil-outline"
          label={t('feed.writePost')}
          onPress={() => navigation.navigate('Composer')}
        />
      )}
      {onLoadOlder && (
        <Button
          variant="secondary"
          icon="history"
          label={t('feed.showOlder')}
          onPress={onLoadOlder}
        />
      )}
      {isAdmin && (
        <Button
          variant="text"
          icon="account-plus-outline"
          label={t('onboarding.invite.open')}
          onPress={() => navigation.navigate('Invite')}
        />
      )}
    </StateView>
  );
};

export default EmptyFeed;
