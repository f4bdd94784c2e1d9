import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ChipSelector from '../../components/ChipSelector';
import MemberLinkRow from '../../components/MemberLinkRow';
import MissingState from '../../components/MissingState';
import OrgAppBar from '../../components/OrgAppBar';
import Screen from '../../components/Screen';
import SearchableMemberList from '../../components/SearchableMemberList';
import StateView from '../../components/StateView';
import {useRecord} from '../../hooks/useRecords';
import {useAudience} from './hooks/useAudience';

const STATUSES = ['pending', 'acknowledged'];

const renderRow = member => <MemberLinkRow userId={member.userId} />;

const AudienceList = ({announcement}) => {
  const {t} = useTranslation();
  const audience = useAudience(announcement);
  const [status, setStatus] = useState('pending');

  return (
    <>
      <ChipSelector
        label={t('feed.announcement.audienceTitle')}
        options={STATUSES.map(value => ({
          value,
          label: t(`feed.announcement.${value}.filter`, {
            count: audience[value].length,
          }),
        }))}
        value={status}
        onChange={setStatus}
      />
      {audience[status].length === 0 ? (
        <StateView
          illustration="empty-feed"
          title={t(`feed.announcement.${status}.emptyTitle`)}
          body={t(`feed.announcement.${status}.emptyBody`)}
        />
      ) : (
        <View testID="member-list" style={styles.list}>
          <SearchableMemberList
            members={audience[status]}
            renderRow={renderRow}
          />
        </View>
      )}
    </>
  );
};

/** Shows an admin who has and who has not tapped "Got it". */
const AcknowledgementsScreen = ({route}) => {
  const {t} = useTranslation();
  const announcement = useRecord(route.params.announcementId);

  return (
    <Screen header={<OrgAppBar title={t('feed.announcement.audienceTitle')} />}>
      {announcement ? (
        <AudienceList announcement={announcement} />
      ) : (
        <MissingState
          illustration="empty-feed"
          title={t('feed.announcement.missingTitle')}
          body={t('feed.announcement.missingBody')}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({list: {flex: 1}});

export default AcknowledgementsScreen;
