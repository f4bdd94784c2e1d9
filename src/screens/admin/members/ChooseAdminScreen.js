import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import MemberRow from '../../../components/MemberRow';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import SearchableMemberList from '../../../components/SearchableMemberList';
import {useConfirmedAction} from '../../../hooks/useConfirmedAction';
import {useGoBack} from '../../../hooks/useGoBack';
import {useMembers} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';

/** An admin who holds no key promotes a member who does, and who can then create an invite. */
const ChooseAdminScreen = () => {
  const {t} = useTranslation();
  const {admin} = useOrg();
  const goBack = useGoBack();
  const members = useMembers();
  const candidates = useMemo(
    () => members.filter(member => member.role === 'member' && member.hasKeys),
    [members],
  );

  const [promoteMember] = useConfirmedAction(({userId, name}) => ({
    title: t('admin.members.promote.title', {name}),
    body: t('admin.chooseAdmin.confirmBody'),
    confirmLabel: t('admin.members.promote.confirm'),
    isDestructive: false,
    onConfirm: async () => {
      await admin.setRole(userId, 'admin');
      goBack();
    },
  }));

  return (
    <Screen header={<OrgAppBar title={t('admin.chooseAdmin.title')} />}>
      <SearchableMemberList
        members={candidates}
        renderRow={member => (
          <MemberRow
            hasChevron
            member={member}
            onPress={() => promoteMember(member)}
          />
        )}
      />
    </Screen>
  );
};

export default ChooseAdminScreen;
