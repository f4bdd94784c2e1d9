import {useNavigation} from '@react-navigation/native';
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
import {findDuplicateOptionIndex} from '../../../domain/feed/polls';
import {buildPostData} from '../../../domain/feed/posts';
import {postSchema} from '../../../domain/records/feed';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useMember} from '../../../hooks/useMembers';
import {useCanWrite, useOrg, useSnapshot} from '../../../hooks/useOrg';
import {useAttachments} from '../hooks/useAttachments';
import {useMentionInput} from '../hooks/useMentionInput';
import AttachmentStrip from './AttachmentStrip';
import ComposerToolbar from './ComposerToolbar';
import MentionSuggestions from './MentionSuggestions';
import PollEditor from './PollEditor';

const isDraftValid = draft =>
  postSchema.safeParse(buildPostData(draft, [])).success &&
  findDuplicateOptionIndex(draft.pollOptions ?? []) === -1;

/** The screen that writes a new post, or edits the `original` record. It closes once saved. */
const PostForm = ({title, submitLabel, original, draft, setDraft, onSaved}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {feed, userId} = useOrg();
  const orgName = useSnapshot(snapshot => snapshot.name);
  const author = useMember(userId);
  const canWrite = useCanWrite();
  const attachments = useAttachments(draft, setDraft, original?.data.media);
  const {inputProps, suggestionProps} = useMentionInput(draft, setDraft);
  const hasAttachments = draft.media.length > 0 || attachments.isPreparing;

  const setPollOptions = pollOptions =>
    setDraft(current => ({...current, pollOptions}));

  const [submitPost, isSubmitting] = useAsyncAction(async () => {
    await feed.savePost(draft, original);
    onSaved();
    navigation.goBack();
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
              draft === original?.data ||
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
            canAddMedia={attachments.canAddMedia}
            canAddPoll={!hasAttachments && !original}
            onAddMedia={attachments.addMedia}
            onAddPoll={() => setPollOptions(['', ''])}
          />
        )
      }>
      <View style={styles.author}>
        <MemberAvatar userId={userId} />
        <View style={styles.titles}>
          <Text variant="titleSmall">{author.name}</Text>
          <IconLabel
            icon="lock-outline"
            label={t('feed.composer.audience', {name: orgName})}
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
          isPreparing={attachments.isPreparing}
          compressionProgress={attachments.compressionProgress}
          onRemove={attachments.removeMedia}
        />
      )}
      {draft.pollOptions && (
        <PollEditor
          options={draft.pollOptions}
          isReadOnly={Boolean(original)}
          onChange={setPollOptions}
        />
      )}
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
