import {useTranslation} from 'react-i18next';
import ListGroup from '../../../../components/ListGroup';
import ListRow from '../../../../components/ListRow';
import SwitchRow from '../../../../components/SwitchRow';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import {useConfirmedAction} from '../../../../hooks/useConfirmedAction';
import {useOrg, useSnapshot} from '../../../../hooks/useOrg';
import {useRetentionPicker} from '../../hooks/useRetentionPicker';

/** History retention and the pause switch. */
const OrgRulesGroup = () => {
  const {t} = useTranslation();
  const {admin} = useOrg();
  const {name, isPaused, historyRetentionDays} = useSnapshot();
  const openRetentionPicker = useRetentionPicker();

  const [pauseOrg] = useConfirmedAction(() => ({
    title: t('admin.pause.title', {name}),
    body: t('admin.pause.body'),
    confirmLabel: t('admin.pause.confirm'),
    isDestructive: false,
    onConfirm: () => admin.updateSettings({isPaused: true}),
  }));
  const [resumeOrg] = useAsyncAction(() =>
    admin.updateSettings({isPaused: false}),
  );

  return (
    <ListGroup title={t('admin.console.settings')}>
      <ListRow
        tone="teal"
        icon="timer-sand-empty"
        title={t('admin.retention.title')}
        value={t('admin.retention.days', {count: historyRetentionDays})}
        onPress={openRetentionPicker}
      />
      <SwitchRow
        tone="teal"
        icon="pause-circle-outline"
        title={t('admin.pause.action')}
        subtitle={t('admin.pause.subtitle')}
        isOn={isPaused}
        onChange={isPaused ? resumeOrg : pauseOrg}
      />
    </ListGroup>
  );
};

export default OrgRulesGroup;
