import {useNavigation} from '@react-navigation/native';
import {useRecyclingState} from '@shopify/flash-list';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import IconButton from '../../../components/IconButton';
import IconLabel from '../../../components/IconLabel';
import MemberAvatar from '../../../components/MemberAvatar';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {GUTTER, SPACING} from '../../../constants/theme';
import {summarizeReactions} from '../../../domain/reactions';
import {findFailedRecord} from '../../../domain/syncState';
import {useAdapters} from '../../../hooks/useClient';
import {useMember} from '../../../hooks/useMembers';
import {useCanWrite} from '../../../hooks/useOrg';
import {useOverlays} from '../../../hooks/useOverlays';
import {useServerTime} from '../../../hooks/useServerTime';
import {formatRelativeTime, joinDetails} from '../../../i18n/formatters';
import {useContentActions} from '../hooks/useContentActions';
import {useReactions} from '../hooks/useReactions';
import CollapsibleText from './CollapsibleText';
import CommentLikeButton from './CommentLikeButton';
import CommentSummary from './CommentSummary';
import ReactionChip from './ReactionChip';
import ReactionMenu from './ReactionMenu';

const CommentByline = ({comment}) => {
  const {t} = useTranslation();
  const author = useMember(comment.authorId);
  const nowMs = useServerTime();
  return (
    <View style={styles.byline}>
      <Text variant="labelMedium" numberOfLines={1}>
        {author.name}
      </Text>
      {comment.syncState === 'pending' ? (
        <IconLabel
          icon="clock-outline"
          color="warning"
          label={t('common.sync.pending')}
        />
      ) : (
        <Text variant="bodySmall" color="onSurfaceVariant">
          {joinDetails(
            formatRelativeTime(comment.createdAt, nowMs),
            comment.version > 1 && t('feed.edited'),
          )}
        </Text>
      )}
    </View>
  );
};

const AuthorAvatar = ({userId}) => {
  const navigation = useNavigation();
  return (
    <Touchable
      feedback="opacity"
      aria-label={useMember(userId).name}
      hitSlop={SPACING.xs}
      onPress={() => navigation.navigate('MemberProfile', {userId})}>
      <MemberAvatar userId={userId} size={36} />
    </Touchable>
  );
};

const CommentRow = ({comment, isHighlighted, onEdit}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {haptics} = useAdapters();
  const {showActionSheet} = useOverlays();
  const canWrite = useCanWrite();
  const [isMenuOpen, setIsMenuOpen] = useRecyclingState(false, [comment.id]);
  const actions = useContentActions(comment, {onEdit: () => onEdit(comment)});
  const {groups, ownReaction, toggleReaction} = useReactions(comment.id);
  const [likeGroup, ...otherGroups] = summarizeReactions(
    groups,
    Infinity,
  ).visibleGroups;
  const failedRecord = findFailedRecord([comment, ownReaction]);

  const openMenu = () =>
    canWrite ? setIsMenuOpen(true) : showActionSheet({actions});

  const handleLongPress = () => {
    haptics.playFeedback('medium');
    openMenu();
  };

  return (
    <View
      testID={`comment-${comment.syncState}`}
      style={[
        styles.comment,
        isHighlighted && {backgroundColor: colors.primaryContainer},
      ]}>
      <View style={styles.row}>
        <AuthorAvatar userId={comment.authorId} />
        <View style={styles.content}>
          <View style={styles.row}>
            <CommentByline comment={comment} />
            <IconButton
              icon="dots-horizontal"
              size={28}
              color="onSurfaceVariant"
              label={t('feed.comments.options')}
              onPress={openMenu}
              style={styles.menuButton}
            />
          </View>
          <CollapsibleText
            suppressHighlighting
            record={comment}
            startsExpanded={isHighlighted}
            onLongPress={handleLongPress}
          />
          {otherGroups.length > 0 && (
            <View style={styles.chips}>
              {otherGroups.map(group => (
                <ReactionChip
                  key={group.emoji}
                  group={group}
                  onToggle={toggleReaction}
                />
              ))}
            </View>
          )}
        </View>
        <CommentLikeButton group={likeGroup} onToggle={toggleReaction} />
      </View>
      {failedRecord && (
        <FailedWriteNotice record={failedRecord} style={styles.notice} />
      )}
      {isMenuOpen && (
        <ReactionMenu
          recordId={comment.id}
          actions={actions}
          onDismiss={() => setIsMenuOpen(false)}>
          <CommentSummary comment={comment} />
        </ReactionMenu>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  comment: {paddingLeft: GUTTER, paddingRight: SPACING.xs, paddingVertical: 7},
  row: {flexDirection: 'row', alignItems: 'flex-start'},
  content: {flex: 1, marginLeft: SPACING.md},
  byline: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  menuButton: {marginTop: -1, marginBottom: -9},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6},
  notice: {marginTop: SPACING.sm, marginRight: SPACING.md},
});

export default memo(CommentRow);
