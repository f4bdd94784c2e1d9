import {useTranslation} from 'react-i18next';
import AppBar from '../../components/AppBar';
import IconLabel from '../../components/IconLabel';
import ListGroup from '../../components/ListGroup';
import Screen from '../../components/Screen';
import SwitchRow from '../../components/SwitchRow';
import {getRuleId} from '../../domain/notifications';
import {useClient} from '../../hooks/useClient';
import {usePreference} from '../../hooks/usePreference';
import {NOTIFICATION_RULES} from '../../stores/notifications/rules';

const DISTINCT_RULES = [
  ...new Map(NOTIFICATION_RULES.map(rule => [getRuleId(rule), rule])).values(),
];
const AREAS = [...new Set(DISTINCT_RULES.map(rule => rule.area))];

const RuleSwitch = ({rule}) => {
  const {t} = useTranslation();
  const {preferences} = useClient();
  const ruleId = getRuleId(rule);
  const isMuted = usePreference('mutedRuleIds').includes(ruleId);
  return (
    <SwitchRow
      icon={rule.icon}
      tone={rule.tone}
      title={t(`${rule.area}.notifications.${rule.kind}.label`)}
      isOn={!isMuted}
      onChange={isOn => preferences.setRuleMuted(ruleId, !isOn)}
    />
  );
};

const NotificationSettingsScreen = () => {
  const {t} = useTranslation();
  const {preferences} = useClient();
  const areNotificationsOn = usePreference('areNotificationsOn');

  return (
    <Screen isScrollable header={<AppBar title={t('notifications.title')} />}>
      <ListGroup>
        <SwitchRow
          tone="primary"
          icon={areNotificationsOn ? 'bell-outline' : 'bell-off-outline'}
          title={t('notifications.settings.allow')}
          subtitle={t('notifications.settings.scope')}
          isOn={areNotificationsOn}
          onChange={isOn =>
            preferences.updatePreferences({areNotificationsOn: isOn})
          }
        />
      </ListGroup>
      <IconLabel
        icon="information-outline"
        label={t('notifications.settings.delivery')}
        numberOfLines={0}
      />
      {areNotificationsOn &&
        AREAS.map(area => (
          <ListGroup key={area} title={t(`notifications.areas.${area}`)}>
            {DISTINCT_RULES.filter(rule => rule.area === area).map(rule => (
              <RuleSwitch key={rule.kind} rule={rule} />
            ))}
          </ListGroup>
        ))}
    </Screen>
  );
};

export default NotificationSettingsScreen;
