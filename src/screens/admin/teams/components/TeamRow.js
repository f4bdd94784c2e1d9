import {useTranslation} from 'react-i18next';
import AvatarStack from '../../../../components/AvatarStack';
import ListRow from '../../../../components/ListRow';
import SyncTag from '../../../../components/SyncTag';
import TeamAvatar from '../../../../components/TeamAvatar';
import {useRecord} from '../../../../hooks/useRecords';

const TeamRow = ({team, onPress}) => {
  const {t} = useTranslation();
  const syncState = useRecord(team.id)?.syncState ?? 'synced';

  return (
    <ListRow
      leading={<TeamAvatar team={team} />}
      title={team.name}
      subtitle={t('common.memberCount', {count: team.memberIds.length})}
      trailing={
        syncState === 'synced' ? (
          <AvatarStack userIds={team.memberIds} borderColor="surface" />
        ) : (
          <SyncTag syncState={syncState} />
        )
      }
      onPress={onPress}
    />
  );
};

export default TeamRow;
