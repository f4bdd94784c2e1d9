import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import StateView from '../../components/StateView';
import {GUTTER, SPACING} from '../../constants/theme';
import {buildTimeline} from '../../domain/chat/timeline';
import {useMember} from '../../hooks/useMembers';
import {useOrg} from '../../hooks/useOrg';
import ConversationAppBar from '../chat/components/ConversationAppBar';
import MessageList from '../chat/components/MessageList';
import MessageRow from '../chat/components/MessageRow';
import {usePagedList, useReportNotes} from './hooks/useReports';

// The report was closed, or the user is no longer an admin.
const ACCESS_ENDED_ERROR_CODES = ['report_closed', 'not_found'];

const TranscriptState = ({kind}) => {
  const {t} = useTranslation();
  return (
    <StateView
      illustration="empty-chats"
      title={t(`reports.empty.${kind}.title`)}
      body={t(`reports.empty.${kind}.body`)}
    />
  );
};

const TranscriptMessages = ({report, query}) => {
  const {t} = useTranslation();
  const excerpts = useReportNotes(report).reasonNote?.data.excerptsByRecordId;
  const messages = query.items;
  const items = useMemo(
    () => buildTimeline([...messages].reverse()).reverse(),
    [messages],
  );

  const describeChange = ({id, isDeleted}) => ({
    icon: isDeleted ? 'cancel' : 'pencil-outline',
    label: t(isDeleted ? 'reports.content.deleted' : 'reports.content.edited'),
    detail:
      excerpts?.[id] && t('reports.content.excerpt', {text: excerpts[id]}),
  });

  const findQuotedMessage = ({data}) =>
    data?.replyToId &&
    messages.find(other => other.id === data.replyToId && other.data);

  const renderMessage = ({message, isFirstInGroup, isLastInGroup}) => (
    <MessageRow
      showsAuthor
      hasPlainLinks
      isFooterRequired
      message={message}
      reactions={message.reactions}
      quotedMessage={findQuotedMessage(message)}
      placeholder={
        message.isChangedAfterReport ? describeChange(message) : undefined
      }
      isFirstInGroup={isFirstInGroup}
      isLastInGroup={isLastInGroup}
    />
  );

  return (
    <MessageList
      items={items}
      query={query}
      renderMessage={renderMessage}
      emptyState={<TranscriptState kind="transcript" />}
      ListHeaderComponent={
        <Notice
          icon="lock-outline"
          body={t('reports.transcript.end')}
          style={styles.endNotice}
        />
      }
    />
  );
};

/** The read-only conversation of the `report` parameter. */
const TranscriptScreen = ({route}) => {
  const {report} = route.params;
  const {t} = useTranslation();
  const {reports} = useOrg();
  const {name} = useMember(report.reportedUserId);
  const query = usePagedList(
    useCallback(
      before => reports.fetchTranscriptPage(report, before),
      [report, reports],
    ),
  );

  return (
    <Screen
      header={
        <ConversationAppBar
          title={t('reports.transcript.title')}
          subtitle={t('reports.transcript.subtitle', {name})}
        />
      }>
      {ACCESS_ENDED_ERROR_CODES.includes(query.errorCode) ? (
        <TranscriptState kind="accessEnded" />
      ) : (
        <TranscriptMessages report={report} query={query} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  endNotice: {marginHorizontal: GUTTER, marginTop: SPACING.lg},
});

export default TranscriptScreen;
