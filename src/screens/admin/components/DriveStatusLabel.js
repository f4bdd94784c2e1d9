import {useTranslation} from 'react-i18next';
import IconLabel from '../../../components/IconLabel';
import {useSnapshot} from '../../../hooks/useOrg';

const APPEARANCE_BY_STATUS = {
  connected: {icon: 'cloud-check-outline', color: 'tertiary'},
  full: {icon: 'cloud-alert-outline', color: 'error'},
  disconnected: {icon: 'cloud-off-outline', color: 'error'},
};

const selectDriveStatus = ({disconnectReason, isDriveFull}) => {
  if (disconnectReason) {
    return 'disconnected';
  }
  return isDriveFull ? 'full' : 'connected';
};

const DriveStatusLabel = () => {
  const {t} = useTranslation();
  const status = useSnapshot(selectDriveStatus);

  return (
    <IconLabel
      {...APPEARANCE_BY_STATUS[status]}
      label={t(`admin.drive.status.${status}`)}
    />
  );
};

export default DriveStatusLabel;
