import {useTranslation} from 'react-i18next';
import Tag from '../../../components/Tag';

const TAG_BY_STATUS = {
  paused: {tone: 'warning', icon: 'pause'},
  disconnected: {tone: 'error', icon: 'cloud-off-outline'},
};

const OrgStatusTag = ({status}) => {
  const {t} = useTranslation();
  return (
    status in TAG_BY_STATUS && (
      <Tag {...TAG_BY_STATUS[status]} label={t(`common.org.${status}`)} />
    )
  );
};

export default OrgStatusTag;
