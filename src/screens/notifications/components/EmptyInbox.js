import {useTranslation} from 'react-i18next';
import Button from '../../../components/Button';
import StateView from '../../../components/StateView';
import {usePreference} from '../../../hooks/usePreference';

const ILLUSTRATION_BY_STATE = {empty: 'empty-inbox', off: 'empty-chats'};

const EmptyInbox = ({onOpenSettings}) => {
  const {t} = useTranslation();
  const state = usePreference('areNotificationsOn') ? 'empty' : 'off';
  return (
    <StateView
      illustration={ILLUSTRATION_BY_STATE[state]}
      title={t(`notifications.inbox.${state}.title`)}
      body={t(`notifications.inbox.${state}.body`)}>
      <Button
        icon="bell-outline"
        label={t('notifications.inbox.choose')}
        onPress={onOpenSettings}
      />
    </StateView>
  );
};

export default EmptyInbox;
