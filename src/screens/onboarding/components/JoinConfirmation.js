import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppBar from '../../../components/AppBar';
import Button from '../../../components/Button';
import FeatureRow from '../../../components/FeatureRow';
import Notice from '../../../components/Notice';
import PageTitle from '../../../components/PageTitle';
import Screen from '../../../components/Screen';
import {getErrorCode} from '../../../domain/appError';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useClient} from '../../../hooks/useClient';
import {useOrgSummary} from '../../../hooks/useOrgSummary';
import {formatError} from '../../../i18n/formatters';
import OrgCard from './OrgCard';

// A longer name would wrap the button's label, and the card already shows it.
const MAX_NAME_LENGTH_IN_LABEL = 24;

/** The second step of Join. `invite` is the result of `orgList.resolveInvite`. */
const JoinConfirmation = ({invite, onChangeCode}) => {
  const {t} = useTranslation();
  const {orgList} = useClient();
  const {orgId, orgName, memberCount} = invite;
  const [wasMember] = useState(Boolean(useOrgSummary(orgId)));
  const [errorCode, setErrorCode] = useState(null);
  const [joinOrg, isJoining] = useAsyncAction(() => orgList.joinOrg(invite), {
    onError: error => setErrorCode(getErrorCode(error)),
  });
  const textKey = `onboarding.join.${wasMember ? 'member' : 'invitee'}`;

  return (
    <Screen
      isScrollable
      header={<AppBar />}
      footer={
        <>
          {errorCode && (
            <Notice
              tone="error"
              body={t(
                `onboarding.join.refusals.${errorCode}`,
                formatError(errorCode),
              )}
            />
          )}
          <Button
            label={
              orgName.length > MAX_NAME_LENGTH_IN_LABEL
                ? t(`${textKey}.submitShort`)
                : t(`${textKey}.submit`, {name: orgName})
            }
            isLoading={isJoining}
            onPress={joinOrg}
          />
          <Button
            variant="text"
            label={t('onboarding.join.changeCode')}
            isDisabled={isJoining}
            onPress={onChangeCode}
          />
        </>
      }>
      <PageTitle title={t(`${textKey}.title`)} />
      <OrgCard
        name={orgName}
        subtitle={t('common.memberCount', {count: memberCount})}
      />
      {wasMember ? (
        <FeatureRow
          tone="teal"
          icon="account-check-outline"
          title={t('onboarding.join.memberTitle')}
          body={t('onboarding.join.memberBody')}
        />
      ) : (
        <>
          <FeatureRow
            tone="teal"
            icon="history"
            title={t('onboarding.join.historyTitle')}
            body={t('onboarding.join.historyBody')}
          />
          <FeatureRow
            tone="indigo"
            icon="account-eye-outline"
            title={t('onboarding.join.visibilityTitle')}
            body={t('onboarding.join.visibilityBody')}
          />
        </>
      )}
    </Screen>
  );
};

export default JoinConfirmation;
