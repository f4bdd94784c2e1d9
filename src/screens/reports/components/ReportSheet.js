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
import {useReportForm} from '../hooks/useReportForm';
import ReportForm from './ReportForm';

/** Offers the other members who have written in the conversation: `value` first, then the most recent. */
const AuthorSelector = ({conversationId, value, onChange}) => {
  const {t} = useTranslation();
  const {records, userId} = useOrg();
  const getMemberName = useMemberNames();
  const [authorIds] = useState(() => {
    const recentIds = records
      .listRecords('message', conversationId)
      .map(message => message.authorId)
      .reverse();
    return [...new Set([value, ...recentIds])].filter(
      id => id && id !== userId,
    );
  });

  return (
    <View style={styles.authors}>
      <Text variant="labelMedium" color="onSurfaceVariant">
        {t(
          authorIds.length > 0
            ? 'reports.form.member'
            : 'reports.form.noAuthors',
        )}
      </Text>
      <ChipSelector
        label={t('reports.form.member')}
        options={authorIds.map(id => ({value: id, label: getMemberName(id)}))}
        value={value}
        onChange={onChange}
        style={styles.chips}
      />
    </View>
  );
};

/** `initialUserId` is the reported member, or null when the user must choose one. */
const ReportSheet = ({conversation, initialUserId, onDismiss}) => {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  const [reportedUserId, setReportedUserId] = useState(initialUserId);
  const hideSheet = () => setIsVisible(false);
  const form = useReportForm(
    {conversationId: conversation.id, reportedUserId},
    hideSheet,
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={t('reports.form.titles.conversation')}
      subtitle={t('reports.form.subtitle')}
      onDismiss={onDismiss}>
      {conversation.team && (
        <AuthorSelector
          conversationId={conversation.id}
          value={reportedUserId}
          onChange={setReportedUserId}
        />
      )}
      <ReportForm
        kind={conversation.team ? 'team' : 'direct'}
        form={form}
        InputComponent={BottomSheetTextInput}
      />
      <Button variant="plain" label={t('common.cancel')} onPress={hideSheet} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  authors: {gap: SPACING.xs},
  chips: {marginLeft: -GUTTER, marginRight: -SPACING.xl},
});

export default ReportSheet;
