import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import Tag from '../../../components/Tag';
import {useClient} from '../../../hooks/useClient';
import {useOverlays} from '../../../hooks/useOverlays';

const ICON_BY_APPEARANCE = {
  automatic: 'theme-light-dark',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

const PreferenceSection = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {identity, preferences} = useClient();
  const {showActionSheet} = useOverlays();
  const {appearance, areNotificationsOn, mutedRuleIds} = useStore(
    preferences.store,
  );
  const recoveryKeyStatus = useStore(
    identity.store,
    state => state.identity?.recoveryKeyStatus,
  );
  const isRecoveryKeySaved = recoveryKeyStatus === 'saved';
  const enabledLevel = mutedRuleIds.length > 0 ? 'some' : 'on';

  const chooseAppearance = () =>
    showActionSheet({
      title: t('profile.appearance.title'),
      subtitle: t('profile.appearance.hint'),
      actions: Object.entries(ICON_BY_APPEARANCE).map(([name, icon]) => ({
        icon,
        label: t(`profile.appearance.${name}`),
        isSelected: name === appearance,
        onPress: () => preferences.updatePreferences({appearance: name}),
      })),
    });

  return (
    <ListGroup>
      <ListRow
        icon="bell-outline"
        title={t('notifications.title')}
        value={t(
          `notifications.settings.${areNotificationsOn ? enabledLevel : 'off'}`,
        )}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <ListRow
        icon="palette-outline"
        title={t('profile.appearance.title')}
        value={t(`profile.appearance.${appearance}`)}
        onPress={chooseAppearance}
      />
      {recoveryKeyStatus && (
        <ListRow
          icon="key-outline"
          title={t('profile.recoveryKey')}
          value={isRecoveryKeySaved ? t('profile.recoveryKeySaved') : undefined}
          trailing={
            !isRecoveryKeySaved && (
              <Tag tone="warning" label={t('profile.recoveryKeyUnsaved')} />
            )
          }
          onPress={() => navigation.navigate('RecoveryKey')}
        />
      )}
    </ListGroup>
  );
};

export default PreferenceSection;
