import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import BodyInput from '../../../components/BodyInput';
import Button from '../../../components/Button';
import IconLabel from '../../../components/IconLabel';
import MemberAvatar from '../../../components/MemberAvatar';
import OrgAppBar from '../../../components/OrgAppBar';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import {SPACING, TYPOGRAPHY} from '../../../constants/theme';
import {isDraftValid} from '../../../domain/feed/posts';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useGoBack} from '../../../hooks/useGoBack';
import {useIsNarrowScreen} from '../../../hooks/useIsNarrowScreen';
import {useMember} from '../../../hooks/useMembers';
import {useCanWrite, useOrg, useSnapshot} from '../../../hooks/useOrg';
import {useMentionInput} from '../hooks/useMentionInput';
import AttachmentStrip from './AttachmentStrip';
import ComposerToolbar from './ComposerToolbar';
import MentionSuggestions from './MentionSuggestions';
import PollEditor from './PollEditor';
import PostedPollOptions from './PostedPollOptions';

/** The screen that writes a new post, or edits the `original` record. It closes once saved. `children` precede the author. */
const PostForm = ({
  title,
  submitLabel,
  original,
  draft,
  setDraft,
  attachments,
  hasChanges = true,
  onSaved,
  children,
}) => {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const {feed, userId} = useOrg();
  const orgName = useSnapshot(snapshot => snapshot.name);
  const author = useMember(userId);
  const isNarrowScreen = useIsNarrowScreen();
  const canWrite = useCanWrite();
  const {inputProps, suggestionProps} = useMentionInput(draft, setDraft);
  const hasAttachments = draft.media.length > 0 || attachments.isPreparing;

  const setPollOptions = pollOptions =>
    setDraft(current => ({...current, pollOptions}));

  const [submitPost, isSubmitting] = useAsyncAction(async () => {
    await feed.savePost(draft, original);
    onSaved();
    goBack();
  });

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={
        <OrgAppBar isModal title={title}>
          <Button
            isCompact
            label={submitLabel}
            isDisabled={
              !canWrite ||
              attachments.isPreparing ||
              !hasChanges ||
              !isDraftValid(draft)
            }
            isLoading={isSubmitting}
            onPress={submitPost}
            style={styles.submitButton}
          />
        </OrgAppBar>
      }
      footer={
        suggestionProps.members.length > 0 ? (
          <MentionSuggestions {...suggestionProps} />
        ) : (
          <ComposerToolbar
            draft={draft}
            attachments={attachments}
            canAddPoll={!hasAttachments}
            onAddPoll={original ? undefined : () => setPollOptions(['', ''])}
          />
        )
      }>
      {children}
      <View style={styles.author}>
        <MemberAvatar userId={userId} />
        <View style={styles.titles}>
          <Text variant="titleSmall" numberOfLines={1}>
            {author.name}
          </Text>
          <IconLabel
            icon="lock-outline"
            numberOfLines={2}
            label={t(
              isNarrowScreen
                ? 'feed.composer.audienceShort'
                : 'feed.composer.audience',
              {name: orgName},
            )}
          />
        </View>
      </View>
      <BodyInput
        autoFocus
        aria-label={t('feed.composer.body')}
        placeholder={t(
          draft.pollOptions
            ? 'feed.poll.placeholder'
            : 'feed.composer.placeholder',
        )}
        style={[
          styles.input,
          !hasAttachments && !draft.pollOptions && styles.fullHeightInput,
        ]}
        {...inputProps}
      />
      {hasAttachments && (
        <AttachmentStrip
          items={draft.media}
          pendingCount={attachments.pendingCount}
          onRemove={attachments.removeMedia}
        />
      )}
      {draft.pollOptions &&
        (original ? (
          <PostedPollOptions options={draft.pollOptions} />
        ) : (
          <PollEditor options={draft.pollOptions} onChange={setPollOptions} />
        ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {gap: SPACING.md, paddingTop: SPACING.sm},
  author: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  titles: {flex: 1},
  submitButton: {minWidth: 82},
  input: {
    ...TYPOGRAPHY.bodyLarge,
    minHeight: 50,
    padding: 0,
    textAlignVertical: 'top',
  },
  fullHeightInput: {flexGrow: 1},
});

export default PostForm;
