import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import ChipSelector from '../../../components/ChipSelector';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import {GUTTER, SPACING} from '../../../constants/theme';
import {useMemberNames} from '../../../hooks/useMembers';
import {useOrg} from '../../../hooks/useOrg';
import {listOtherAuthorIds} from '../../../stores/chat/selectors';
import {useReportForm} from '../hooks/useReportForm';
import ReportForm from './ReportForm';
import ReportSubmitButton from './ReportSubmitButton';

const MemberSelector = ({userIds, value, onChange}) => {
  const {t} = useTranslation();
  const getMemberName = useMemberNames();

  return (
    <View style={styles.members}>
      <Text variant="labelMedium" color="onSurfaceVariant">
        {t('reports.form.member')}
      </Text>
      <ChipSelector
        label={t('reports.form.member')}
        options={userIds.map(id => ({value: id, label: getMemberName(id)}))}
        value={value}
        onChange={onChange}
        style={styles.chips}
      />
    </View>
  );
};

/** `initialUserId` is the reported member, or null when the user must choose among a team's authors. */
const ReportSheet = ({conversation, initialUserId, onDismiss}) => {
  const {id: conversationId, team} = conversation;
  const {t} = useTranslation();
  const org = useOrg();
  const [isVisible, setIsVisible] = useState(true);
  const [userIds] = useState(() =>
    [
      ...new Set([initialUserId, ...listOtherAuthorIds(org, conversationId)]),
    ].filter(Boolean),
  );
  const [reportedUserId, setReportedUserId] = useState(
    userIds.length === 1 ? userIds[0] : initialUserId,
  );
  const hideSheet = () => setIsVisible(false);
  const form = useReportForm({conversationId, reportedUserId}, hideSheet);
  const canReport = userIds.length > 0;

  return (
    <Sheet
      isVisible={isVisible}
      title={t('reports.form.titles.conversation')}
      subtitle={t(
        canReport ? 'reports.form.subtitle' : 'reports.form.noAuthors',
      )}
      onDismiss={onDismiss}>
      {canReport && team && (
        <MemberSelector
          userIds={userIds}
          value={reportedUserId}
          onChange={setReportedUserId}
        />
      )}
      {canReport && (
        <>
          <ReportForm
            kind={team ? 'team' : 'direct'}
            form={form}
            InputComponent={BottomSheetTextInput}
          />
          <ReportSubmitButton form={form} />
        </>
      )}
      <Button
        variant={canReport ? 'plain' : 'secondary'}
        label={t(canReport ? 'common.cancel' : 'common.close')}
        onPress={hideSheet}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  members: {gap: SPACING.xs},
  chips: {marginLeft: -GUTTER, marginRight: -SPACING.xl},
});

export default ReportSheet;
