import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import FeatureRow from '../../../components/FeatureRow';
import ListGroup from '../../../components/ListGroup';
import ListRow from '../../../components/ListRow';
import MemberRow from '../../../components/MemberRow';
import Notice from '../../../components/Notice';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import {DRIVE_QUOTA_URL, buildDriveFolderUrl} from '../../../config/driveLinks';
import {SPACING} from '../../../constants/theme';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useAdapters} from '../../../hooks/useClient';
import {useMember} from '../../../hooks/useMembers';
import {useIsOwner, useSnapshot} from '../../../hooks/useOrg';
import StorageUsageCard from './components/StorageUsageCard';

const DriveScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {links} = useAdapters();
  const {ownerId, driveFolderId, disconnectReason} = useSnapshot();
  const owner = useMember(ownerId);
  const [openUrl] = useAsyncAction(links.openUrl);
  const isOwner = useIsOwner();

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={<OrgAppBar title={t('admin.drive.title')} />}>
      <StorageUsageCard />
      {disconnectReason && (
        <Notice tone="error" title={t('admin.drive.unreachable')}>
          <Button
            isCompact
            variant="danger"
            label={t('admin.drive.showCause')}
            onPress={navigation.popToTop}
          />
        </Notice>
      )}
      <ListGroup title={t('admin.drive.folder')}>
        <MemberRow
          member={owner}
          avatarSize={36}
          subtitle={t('onboarding.storage.owner')}
          subtitleLineCount={2}
        />
        {isOwner && (
          <ListRow
            role="link"
            icon="open-in-new"
            title={t('admin.drive.openFolder')}
            subtitle={owner.email}
            subtitleLineCount={1}
            onPress={() => openUrl(buildDriveFolderUrl(driveFolderId))}
          />
        )}
        {isOwner && (
          <ListRow
            role="link"
            icon="broom"
            title={t('admin.drive.freeSpace')}
            onPress={() => openUrl(DRIVE_QUOTA_URL)}
          />
        )}
      </ListGroup>
      <View style={styles.facts}>
        <FeatureRow
          tone="info"
          icon="lock-outline"
          title={t('admin.drive.encrypted')}
        />
        <FeatureRow
          tone="info"
          icon="folder-move-outline"
          title={t('admin.drive.movable')}
        />
        <FeatureRow
          tone="warning"
          icon="alert-outline"
          title={t('admin.drive.deletionWarning')}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: SPACING.sm},
  facts: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});

export default DriveScreen;
