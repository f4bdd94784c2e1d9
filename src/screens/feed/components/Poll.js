import {useRecyclingState} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import Text from '../../../components/Text';
import {SPACING} from '../../../constants/theme';
import {tallyVotes} from '../../../domain/feed/polls';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useAdapters} from '../../../hooks/useClient';
import {useMembers} from '../../../hooks/useMembers';
import {useCanWrite, useOrg} from '../../../hooks/useOrg';
import {useOwnRecord} from '../../../hooks/useOwnRecord';
import {useRecords} from '../../../hooks/useRecords';
import PollOption from './PollOption';
import TextAction from './TextAction';

/** A ballot until the member votes or asks for the results. */
const Poll = ({post}) => {
  const {t} = useTranslation();
  const {feed} = useOrg();
  const {haptics} = useAdapters();
  const canWrite = useCanWrite();
  const members = useMembers();
  const votes = useRecords('poll_vote', post.id);
  const ownVote = useOwnRecord('poll_vote', post.id);
  const ownIndex = ownVote?.data.optionIndex;
  const [isVoting, setIsVoting] = useRecyclingState(!ownVote, [
    post.id,
    ownIndex,
  ]);
  const showsResults = !isVoting || !canWrite;
  const {body, pollOptions} = post.data;
  const {voterCount, percentages} = tallyVotes(pollOptions, votes, members);
  const voteLabel = t(ownVote ? 'feed.poll.changeVote' : 'feed.poll.vote');

  const [castVote] = useAsyncAction(async optionIndex => {
    haptics.playFeedback('selection');
    setIsVoting(false);
    if (optionIndex !== ownIndex) {
      await feed.castVote(post.id, optionIndex);
    }
  });

  return (
    <>
      <View role="radiogroup" aria-label={body} style={styles.options}>
        {pollOptions.map((label, index) => (
          <PollOption
            key={`${post.id}:${index}`}
            label={label}
            percent={showsResults ? percentages[index] : null}
            isSelected={index === ownIndex}
            isDisabled={showsResults}
            onPress={() => castVote(index)}
          />
        ))}
      </View>
      <View style={styles.footer}>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {t('feed.poll.turnout', {count: voterCount, total: members.length})}
        </Text>
        {canWrite && (
          <TextAction
            label={isVoting ? t('feed.poll.seeResults') : voteLabel}
            onPress={() => setIsVoting(!isVoting)}
          />
        )}
      </View>
      {ownVote?.syncState === 'failed' && (
        <FailedWriteNotice record={ownVote} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  options: {gap: 6},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});

export default Poll;
