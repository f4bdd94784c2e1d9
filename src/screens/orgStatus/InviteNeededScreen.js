import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import OrgHeader from '../../components/OrgHeader';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import {useSnapshot} from '../../hooks/useOrg';

/** For a member who holds no key: after an identity reset, or when a key rotation skipped them. */
const InviteNeededScreen = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const snapshot = useSnapshot();

  return (
    <Screen header={<OrgHeader summary={snapshot} />}>
      <StateView
        illustration="recovery-key"
        title={t('onboarding.inviteNeeded.title')}
        body={t('onboarding.inviteNeeded.body', {name: snapshot.name})}>
        <Button
          icon="ticket-confirmation-outline"
          label={t('onboarding.picker.join')}
          onPress={() => navigation.navigate('JoinOrg')}
        />
        <Button
          variant="text"
          label={t('common.org.switch')}
          onPress={() => navigation.navigate('OrgPicker')}
        />
      </StateView>
    </Screen>
  );
};

export default InviteNeededScreen;
