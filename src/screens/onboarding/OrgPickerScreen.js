import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import Button from '../../components/Button';
import ErrorState from '../../components/ErrorState';
import PageTitle from '../../components/PageTitle';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import Text from '../../components/Text';
import {getFirstName} from '../../domain/names';
import {canCreateOrg} from '../../domain/orgLimits';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useClient, useUser} from '../../hooks/useClient';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';
import {useOwnedOrgs} from '../../hooks/useOwnedOrgs';
import {runInBackground} from '../../services/concurrency';
import AccountNotices from '../account/AccountNotices';
import {OrgCardSkeleton} from './components/OrgCard';
import OrgLimitSheet from './components/OrgLimitSheet';
import OrgList from './components/OrgList';
import OrgPickerHeader from './components/OrgPickerHeader';

const getDayPeriod = () => {
  const hour = new Date().getHours();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
};

const OrgPickerScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {orgList} = useClient();
  const isShortScreen = useIsShortScreen();
  const user = useUser();
  const {orgs, errorCode, activeOrg} = useStore(orgList.store);
  const ownedOrgs = useOwnedOrgs();
  const hasLoadFailed = !orgs && errorCode !== null;
  const [isLimitVisible, setIsLimitVisible] = useState(false);

  useFocusEffect(
    useCallback(() => runInBackground(orgList.refreshOrgs()), [orgList]),
  );

  const [refreshOrgs, isRefreshing] = useAsyncAction(orgList.refreshOrgs);
  const [openOrg] = useAsyncAction(orgId =>
    orgId === activeOrg?.orgId ? navigation.popToTop() : orgList.openOrg(orgId),
  );
  const startCreation = () =>
    canCreateOrg(ownedOrgs)
      ? navigation.navigate('CreateOrg')
      : setIsLimitVisible(true);

  const renderOrgs = () => {
    if (orgs?.length > 0) {
      return (
        <OrgList
          orgs={orgs}
          activeOrgId={activeOrg?.orgId}
          onSelect={openOrg}
        />
      );
    }
    if (orgs) {
      return (
        <StateView
          isInline
          illustration="empty-chats"
          title={t('onboarding.picker.emptyTitle')}
          body={t('onboarding.picker.emptyBody')}
        />
      );
    }
    if (hasLoadFailed) {
      return (
        <ErrorState
          isInline
          errorCode={errorCode}
          isRetrying={isRefreshing}
          onRetry={refreshOrgs}
        />
      );
    }
    return <OrgCardSkeleton />;
  };

  return (
    <Screen
      isScrollable
      header={<OrgPickerHeader />}
      footer={
        !hasLoadFailed && (
          <>
            <Button
              icon="ticket-confirmation-outline"
              label={t('onboarding.picker.join')}
              onPress={() => navigation.navigate('JoinOrg')}
            />
            <Button
              variant={isShortScreen ? 'text' : 'outlined'}
              icon="plus"
              label={t('onboarding.picker.create')}
              onPress={startCreation}
            />
            {!isShortScreen && (
              <Text variant="bodySmall" color="onSurfaceVariant" isCentered>
                {t('onboarding.picker.limits')}
              </Text>
            )}
          </>
        )
      }>
      <PageTitle
        title={t(`onboarding.picker.${getDayPeriod()}`, {
          name: getFirstName(user.displayName),
        })}
        subtitle={t(
          orgs?.length === 0
            ? 'onboarding.picker.firstPrompt'
            : 'onboarding.picker.prompt',
        )}
      />
      <AccountNotices />
      {renderOrgs()}
      <OrgLimitSheet
        ownedOrgs={ownedOrgs}
        isVisible={isLimitVisible}
        onDismiss={() => setIsLimitVisible(false)}
      />
    </Screen>
  );
};

export default OrgPickerScreen;
