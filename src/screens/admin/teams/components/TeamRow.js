import {useTranslation} from 'react-i18next';
import AvatarStack from '../../../../components/AvatarStack';
import ListRow from '../../../../components/ListRow';
import SyncTag from '../../../../components/SyncTag';
import TeamAvatar from '../../../../components/TeamAvatar';
import {useIsNarrowScreen} from '../../../../hooks/useIsNarrowScreen';
import {useRecord} from '../../../../hooks/useRecords';

const TeamRow = ({team, onPress}) => {
  const {t} = useTranslation();
  const syncState = useRecord(team.id)?.syncState ?? 'synced';
  const isSynced = syncState === 'synced';
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <ListRow
      leading={<TeamAvatar team={team} />}
      title={team.name}
      subtitle={t('common.memberCount', {count: team.memberIds.length})}
      tag={!isSynced && <SyncTag syncState={syncState} />}
      trailing={
        isSynced &&
        !isNarrowScreen && (
          <AvatarStack userIds={team.memberIds} borderColor="surface" />
        )
      }
      onPress={onPress}
    />
  );
};

export default TeamRow;
