import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import BodyInput from '../../../components/BodyInput';
import IconButton from '../../../components/IconButton';
import {MAX_COMMENT_LENGTH} from '../../../constants/limits';
import {
  GUTTER,
  MIN_TOUCH_SIZE,
  SPACING,
  TYPOGRAPHY,
} from '../../../constants/theme';
import {commentSchema} from '../../../domain/records/feed';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useDraft} from '../../../hooks/useDraft';
import {useOrg} from '../../../hooks/useOrg';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {useMentionInput} from '../hooks/useMentionInput';
import DraftStatus from './DraftStatus';
import LengthCounter from './LengthCounter';
import MentionSuggestions from './MentionSuggestions';

const EMPTY_DRAFT = {body: '', mentions: []};
const COUNTER_THRESHOLD = MAX_COMMENT_LENGTH * 0.8;

/** Writes a new comment on the post, or changes `editedComment`. */
const CommentBar = ({postId, editedComment, autoFocus, onAdded, onEditEnd}) => {
  const {t} = useTranslation();
  const {feed} = useOrg();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [draft, setDraft] = useDraft(
    `comment:${editedComment?.id ?? postId}`,
    editedComment?.data ?? EMPTY_DRAFT,
  );
  const {inputProps, suggestionProps} = useMentionInput(draft, setDraft);
  const canSubmit =
    commentSchema.safeParse(draft).success &&
    draft.body.trim() !== editedComment?.data.body;

  const cancelEdit = () => {
    setDraft(undefined);
    onEditEnd();
  };

  const [submitComment] = useAsyncAction(async () => {
    await feed.saveComment(postId, draft, editedComment);
    setDraft(undefined);
    if (editedComment) {
      onEditEnd();
    } else {
      onAdded();
    }
  });

  // The bar's surface extends under the home indicator.
  const insetStyle = {
    marginBottom: -insets.bottom,
    paddingBottom: insets.bottom + SPACING.sm,
  };

  return (
    <View style={[styles.bar, insetStyle]}>
      {suggestionProps.members.length > 0 && (
        <MentionSuggestions {...suggestionProps} />
      )}
      {editedComment && (
        <DraftStatus
          icon="pencil-outline"
          label={t('feed.comments.editing')}
          actionLabel={t('common.cancel')}
          onPress={cancelEdit}
        />
      )}
      {draft.body.length > COUNTER_THRESHOLD && (
        <LengthCounter text={draft.body} limit={MAX_COMMENT_LENGTH} />
      )}
      <View style={styles.row}>
        <BodyInput
          autoFocus={autoFocus}
          aria-label={t('feed.comments.body')}
          placeholder={t('feed.comments.placeholder')}
          style={styles.input}
          {...inputProps}
        />
        <IconButton
          tone="brand"
          icon={editedComment ? 'check' : 'arrow-up'}
          label={t(editedComment ? 'feed.comments.save' : 'feed.comments.send')}
          isDisabled={!canSubmit}
          onPress={submitComment}
        />
      </View>
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    bar: {
      gap: SPACING.sm,
      paddingHorizontal: GUTTER,
      paddingTop: 10,
      borderTopWidth: 1,
      borderTopColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    row: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm},
    input: {
      ...TYPOGRAPHY.bodyMedium,
      flex: 1,
      minHeight: MIN_TOUCH_SIZE,
      maxHeight: 110,
      paddingHorizontal: SPACING.lg,
      paddingVertical: 11,
      borderRadius: MIN_TOUCH_SIZE / 2,
      backgroundColor: colors.surfaceVariant,
    },
  });

export default CommentBar;
