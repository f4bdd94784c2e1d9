import {useTranslation} from 'react-i18next';
import Tag from '../../../components/Tag';

const TAG_PROPS_BY_STATUS = {
  open: {tone: 'warning', icon: 'flag-outline'},
  reviewing: {tone: 'info', icon: 'eye-outline'},
  closed: {tone: 'success', icon: 'check'},
};

const ReportStatusTag = ({status}) => {
  const {t} = useTranslation();
  return (
    <Tag
      {...TAG_PROPS_BY_STATUS[status]}
      label={t(`reports.statuses.${status}`)}
    />
  );
};

export default ReportStatusTag;
