import {useTranslation} from 'react-i18next';
import AvatarStack from '../../../../components/AvatarStack';
import ListRow from '../../../../components/ListRow';
import TeamAvatar from '../../../../components/TeamAvatar';
import {useRecord} from '../../../../hooks/useRecords';
import TeamSyncTag from './TeamSyncTag';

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
          <TeamSyncTag syncState={syncState} />
        )
      }
      onPress={onPress}
    />
  );
};

export default TeamRow;
