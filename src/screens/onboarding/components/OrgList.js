import {useTranslation} from 'react-i18next';
import CountBadge from '../../../components/CountBadge';
import IconCircle from '../../../components/IconCircle';
import ListGroup from '../../../components/ListGroup';
import Tag from '../../../components/Tag';
import Touchable from '../../../components/Touchable';
import {useIsNarrowScreen} from '../../../hooks/useIsNarrowScreen';
import {joinDetails} from '../../../i18n/formatters';
import OrgCard from './OrgCard';
import OrgRow from './OrgRow';

const MAX_SHOWN_COUNT = 99;
const MAX_NAME_LENGTH_BESIDE_TAG = 24;
const TAG_BY_STATUS = {
  paused: {tone: 'warning', icon: 'pause'},
  disconnected: {tone: 'error', icon: 'cloud-off-outline'},
};

const NewCountTag = ({count}) => {
  const {t} = useTranslation();
  const label = t(
    count > MAX_SHOWN_COUNT
      ? 'onboarding.picker.manyNew'
      : 'onboarding.picker.newCount',
    {count: Math.min(count, MAX_SHOWN_COUNT)},
  );
  return count > 0 && <Tag tone="brand" label={label} />;
};

/** The open organisation, or else the first, is the large card. */
const OrgList = ({orgs, activeOrgId, onSelect}) => {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const featuredOrg = orgs.find(org => org.id === activeOrgId) ?? orgs[0];
  const otherOrgs = orgs.filter(org => org !== featuredOrg);

  const buildRowProps = org => {
    const {name, role, status, memberCount} = org;
    const subtitle = joinDetails(
      role === 'admin' && t('common.roles.admin'),
      t('common.memberCount', {count: memberCount}),
    );
    const tag = TAG_BY_STATUS[status];
    if (tag) {
      const label = t(`common.org.${status}`);
      return isNarrow || name.length > MAX_NAME_LENGTH_BESIDE_TAG
        ? {name, subtitle: label, trailing: <IconCircle {...tag} size={24} />}
        : {name, subtitle, trailing: <Tag {...tag} label={label} />};
    }
    // The user has just come from the open organisation, so its count is out of date.
    const count = org.id === activeOrgId ? 0 : org.newRecordCount;
    const Badge = org === featuredOrg && !isNarrow ? NewCountTag : CountBadge;
    return {name, subtitle, trailing: <Badge count={count} />};
  };

  return (
    <>
      <Touchable onPress={() => onSelect(featuredOrg.id)}>
        <OrgCard hasChevron {...buildRowProps(featuredOrg)} />
      </Touchable>
      {otherOrgs.length > 0 && (
        <ListGroup dividerInset={70}>
          {otherOrgs.map(org => (
            <OrgRow
              key={org.id}
              {...buildRowProps(org)}
              onPress={() => onSelect(org.id)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
};

export default OrgList;
