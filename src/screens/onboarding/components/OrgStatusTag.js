import {useTranslation} from 'react-i18next';
import Tag from '../../../components/Tag';

const TAG_BY_STATUS = {
  paused: {tone: 'warning', icon: 'pause'},
  disconnected: {tone: 'error', icon: 'cloud-off-outline'},
};

/** An active organisation has no tag, and shows `children` instead. */
const OrgStatusTag = ({status, children}) => {
  const {t} = useTranslation();
  return status in TAG_BY_STATUS ? (
    <Tag {...TAG_BY_STATUS[status]} label={t(`common.org.${status}`)} />
  ) : (
    children
  );
};

export default OrgStatusTag;
