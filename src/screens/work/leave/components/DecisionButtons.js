import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../../components/Button';
import {SPACING} from '../../../../constants/theme';
import {useAsyncAction} from '../../../../hooks/useAsyncAction';
import {useAdapters} from '../../../../hooks/useClient';
import {useMember} from '../../../../hooks/useMembers';
import {useOrg} from '../../../../hooks/useOrg';
import {useOverlays} from '../../../../hooks/useOverlays';

/** Decline and Approve, after `children`. `onDecide` runs before the decision is sent. */
const DecisionButtons = ({
  request,
  note,
  isCompact = false,
  onDecide,
  children,
}) => {
  const {t} = useTranslation();
  const {work} = useOrg();
  const {haptics} = useAdapters();
  const {confirmAction, showSnackbar} = useOverlays();
  const {name} = useMember(request.userId);
  const [chosenStatus, setChosenStatus] = useState(null);

  const confirmRejection = () =>
    confirmAction({
      title: t('work.decision.declineTitle'),
      body: t('work.decision.declineBody', {name}),
      confirmLabel: t('work.decision.decline'),
      isDestructive: true,
    });

  const [decideLeave, isDeciding] = useAsyncAction(async status => {
    setChosenStatus(status);
    if (status === 'approved' || (await confirmRejection())) {
      onDecide?.();
      await work.decideLeave(request, {status, note});
      haptics.playFeedback('success');
      showSnackbar(t(`work.decision.done.${status}`, {name}));
    }
  });

  return (
    <View style={styles.row}>
      {children}
      <Button
        variant="secondary"
        isCompact={isCompact}
        label={t('work.decision.decline')}
        isLoading={isDeciding && chosenStatus === 'rejected'}
        onPress={() => decideLeave('rejected')}
        style={styles.button}
      />
      <Button
        icon="check"
        isCompact={isCompact}
        label={t('work.decision.approve')}
        isLoading={isDeciding && chosenStatus === 'approved'}
        onPress={() => decideLeave('approved')}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  button: {flexGrow: 1},
});

export default DecisionButtons;
