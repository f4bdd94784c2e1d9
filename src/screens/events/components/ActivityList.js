import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {
  NestedReorderableList,
  reorderItems,
} from 'react-native-reorderable-list';
import {scheduleOnRN} from 'react-native-worklets';
import {GUTTER, MIN_TOUCH_SIZE, SPACING} from '../../../constants/theme';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCanManage} from '../../../hooks/useCanManage';
import {useAdapters} from '../../../hooks/useClient';
import {useOrg} from '../../../hooks/useOrg';
import {useOverlays} from '../../../hooks/useOverlays';
import ActivityRow, {DRAG_DELAY_MS} from './ActivityRow';

// The row styles its own dragged state.
const CELL_ANIMATIONS = {opacity: 1, transform: []};

// Confined to the handles and later than their long press, so that it takes no touch from scrolling or the back swipe.
const createPanGesture = () =>
  Gesture.Pan()
    .hitSlop({right: 0, width: MIN_TOUCH_SIZE + GUTTER})
    .activateAfterLongPress(DRAG_DELAY_MS + 20);

const ActivityList = ({event, activities, canHost}) => {
  const {t} = useTranslation();
  const {events} = useOrg();
  const {haptics} = useAdapters();
  const {showActionSheet} = useOverlays();
  const panGesture = useMemo(createPanGesture, []);
  const [dropCount, setDropCount] = useState(0);
  const canReorder =
    useCanManage(event) &&
    event.syncState !== 'failed' &&
    activities.length > 1;

  const [moveActivity] = useAsyncAction(async ({from, to}) => {
    haptics.playFeedback('light');
    await events.setActivityOrder(
      event.id,
      reorderItems(activities, from, to).map(activity => activity.id),
    );
    AccessibilityInfo.announceForAccessibility(
      t('events.activities.position', {
        position: to + 1,
        count: activities.length,
      }),
    );
  });

  // The list skips `onReorder`, and leaves its rows displaced, when a row is released exactly on its new offset.
  // So a drop is committed from `onDragEnd`, and the list is remounted.
  const commitDrop = move => {
    if (move.from !== move.to) {
      moveActivity(move);
      setDropCount(count => count + 1);
    }
  };

  const handleDragEnd = move => {
    'worklet';
    scheduleOnRN(commitDrop, move);
  };

  const showMoveActions = index =>
    showActionSheet({
      title: activities[index].data.title,
      subtitle: t('events.activities.moveHint'),
      actions: [
        index > 0 && {
          icon: 'arrow-up',
          label: t('events.activities.moveUp'),
          onPress: () => moveActivity({from: index, to: index - 1}),
        },
        index < activities.length - 1 && {
          icon: 'arrow-down',
          label: t('events.activities.moveDown'),
          onPress: () => moveActivity({from: index, to: index + 1}),
        },
      ],
    });

  return (
    <NestedReorderableList
      key={dropCount}
      role="list"
      aria-label={t('events.activities.title')}
      data={activities}
      keyExtractor={activity => activity.id}
      renderItem={({item, index}) => (
        <ActivityRow
          activity={item}
          canHost={canHost}
          canReorder={canReorder}
          onHandlePress={() => showMoveActions(index)}
        />
      )}
      initialNumToRender={activities.length}
      scrollEnabled={false}
      shouldUpdateActiveItem
      cellAnimations={CELL_ANIMATIONS}
      panGesture={panGesture}
      onDragEnd={handleDragEnd}
      onReorder={() => {}}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
};

const styles = StyleSheet.create({
  // The list clips its content, so it extends past the rows to make room for a dragged row's tilt.
  list: {marginHorizontal: -GUTTER, marginVertical: -SPACING.md},
  listContent: {paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs},
});

export default ActivityList;
