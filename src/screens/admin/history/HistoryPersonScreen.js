import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import MemberRow from '../../../components/MemberRow';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import SearchableMemberList from '../../../components/SearchableMemberList';
import {useOrg} from '../../../hooks/useOrg';

/** Sets History's person filter. Removed members follow the active ones. */
const HistoryPersonScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {members, membersById} = useStore(useOrg().members.store);
  const allMembers = useMemo(
    () => [
      ...members,
      ...Object.values(membersById).filter(({status}) => status === 'removed'),
    ],
    [members, membersById],
  );

  return (
    <Screen
      header={<OrgAppBar isModal title={t('admin.history.searchPeople')} />}>
      <SearchableMemberList
        members={allMembers}
        renderRow={member => (
          <MemberRow
            member={member}
            {...(member.status === 'removed' && {
              subtitle: t('common.formerMember'),
            })}
            onPress={() =>
              navigation.popTo(
                'History',
                {userId: member.userId},
                {merge: true},
              )
            }
          />
        )}
      />
    </Screen>
  );
};

export default HistoryPersonScreen;
