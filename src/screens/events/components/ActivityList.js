import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {
  NestedReorderableList,
  reorderItems,
} from 'react-native-reorderable-list';
import {GUTTER, MIN_TOUCH_SIZE, SPACING} from '../../../constants/theme';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCanManage} from '../../../hooks/useCanManage';
import {useAdapters} from '../../../hooks/useClient';
import {useDragReorder} from '../../../hooks/useDragReorder';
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
  const canReorder =
    useCanManage(event) &&
    event.syncState !== 'failed' &&
    activities.length > 1;

  const [moveActivity] = useAsyncAction(async ({id}, index) => {
    const ids = activities.map(activity => activity.id);
    haptics.playFeedback('light');
    await events.setActivityOrder(
      event.id,
      reorderItems(ids, ids.indexOf(id), index),
    );
    AccessibilityInfo.announceForAccessibility(
      t('events.activities.position', {
        position: index + 1,
        count: activities.length,
      }),
    );
  });

  const reorderProps = useDragReorder(activities, moveActivity);

  const showMoveActions = index =>
    showActionSheet({
      title: activities[index].data.title,
      subtitle: t('events.activities.moveHint'),
      actions: [
        index > 0 && {
          icon: 'arrow-up',
          label: t('events.activities.moveUp'),
          onPress: () => moveActivity(activities[index], index - 1),
        },
        index < activities.length - 1 && {
          icon: 'arrow-down',
          label: t('events.activities.moveDown'),
          onPress: () => moveActivity(activities[index], index + 1),
        },
      ],
    });

  return (
    <NestedReorderableList
      {...reorderProps}
      role="list"
      aria-label={t('events.activities.title')}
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
