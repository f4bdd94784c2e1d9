import {useNavigation} from '@react-navigation/native';
import {useRecyclingState} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import IconButton from '../../../components/IconButton';
import {SPACING} from '../../../constants/theme';
import {summarizeReactions} from '../../../domain/reactions';
import {useCanWrite} from '../../../hooks/useOrg';
import {useReactions} from '../hooks/useReactions';
import ReactionChip, {CHIP_HEIGHT} from './ReactionChip';
import ReactionMenu from './ReactionMenu';
import TextAction from './TextAction';

const MAX_CHIP_COUNT = 3;

/** A post's reactions. `children` sit at the end of the row. */
const ReactionBar = ({recordId, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canWrite = useCanWrite();
  const [isMenuOpen, setIsMenuOpen] = useRecyclingState(false, [recordId]);
  const {groups, ownReaction, toggleReaction} = useReactions(recordId);
  const {visibleGroups, hiddenCount} = summarizeReactions(
    groups,
    MAX_CHIP_COUNT,
  );

  const openReactions = () => navigation.navigate('Reactions', {recordId});

  return (
    <>
      <View style={styles.bar}>
        <View style={styles.chips}>
          {visibleGroups.map(group => (
            <ReactionChip
              key={group.emoji}
              group={group}
              onToggle={toggleReaction}
              onLongPress={openReactions}
            />
          ))}
          {hiddenCount > 0 && (
            <View>
              <TextAction
                label={t('feed.reactions.more', {count: hiddenCount})}
                onPress={openReactions}
              />
            </View>
          )}
          {canWrite && (
            <IconButton
              icon="emoticon-plus-outline"
              size={CHIP_HEIGHT}
              color="onSurfaceVariant"
              label={t('feed.reactions.add')}
              onPress={() => setIsMenuOpen(true)}
            />
          )}
        </View>
        {children}
      </View>
      {ownReaction?.syncState === 'failed' && (
        <FailedWriteNotice record={ownReaction} />
      )}
      {isMenuOpen && (
        <ReactionMenu
          recordId={recordId}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: 2,
  },
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
});

export default ReactionBar;
