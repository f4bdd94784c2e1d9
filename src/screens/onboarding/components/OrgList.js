import {useTranslation} from 'react-i18next';
import CountBadge from '../../../components/CountBadge';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import OrgAvatar from '../../../components/OrgAvatar';
import Tag from '../../../components/Tag';
import Touchable from '../../../components/Touchable';
import {joinDetails} from '../../../i18n/formatters';
import OrgCard from './OrgCard';
import OrgStatusTag from './OrgStatusTag';

const MAX_SHOWN_COUNT = 99;

/** The open organisation, or else the first, is the large card. */
const OrgList = ({orgs, activeOrgId, onSelect}) => {
  const {t} = useTranslation();
  const featuredOrg = orgs.find(org => org.id === activeOrgId) ?? orgs[0];
  const otherOrgs = orgs.filter(org => org !== featuredOrg);

  const describeOrg = ({role, memberCount}) =>
    joinDetails(
      role === 'admin' && t('common.roles.admin'),
      t('common.memberCount', {count: memberCount}),
    );

  // The user has just come from the open organisation, so its count is out of date.
  const newCount =
    featuredOrg.id === activeOrgId ? 0 : featuredOrg.newRecordCount;

  return (
    <>
      <Touchable onPress={() => onSelect(featuredOrg.id)}>
        <OrgCard
          hasChevron
          name={featuredOrg.name}
          subtitle={describeOrg(featuredOrg)}
          trailing={
            <OrgStatusTag status={featuredOrg.status}>
              {newCount > 0 && (
                <Tag
                  tone="brand"
                  label={t(
                    newCount > MAX_SHOWN_COUNT
                      ? 'onboarding.picker.manyNew'
                      : 'onboarding.picker.newCount',
                    {count: Math.min(newCount, MAX_SHOWN_COUNT)},
                  )}
                />
              )}
            </OrgStatusTag>
          }
        />
      </Touchable>
      {otherOrgs.length > 0 && (
        <ListGroup dividerInset={70}>
          {otherOrgs.map(org => (
            <ListRow
              key={org.id}
              leading={<OrgAvatar name={org.name} size={44} />}
              title={org.name}
              subtitle={describeOrg(org)}
              trailing={
                <OrgStatusTag status={org.status}>
                  <CountBadge count={org.newRecordCount} />
                </OrgStatusTag>
              }
              onPress={() => onSelect(org.id)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
};

export default OrgList;
