import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsActive, useReorderableDrag} from 'react-native-reorderable-list';
import Button from '../../../components/Button';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import IconButton from '../../../components/IconButton';
import SyncTag from '../../../components/SyncTag';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {FLOATING_SHADOW, RADII, SPACING} from '../../../constants/theme';
import {useAdapters} from '../../../hooks/useClient';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {joinDetails} from '../../../i18n/formatters';
import TemplateIcon from '../../activities/components/TemplateIcon';
import {useRunningGames} from '../../games/hooks/useLiveGame';

export const DRAG_DELAY_MS = 200;
export const TEMPLATE_ICON_SIZE = 44;

/** A long press on the handle starts a drag; a press calls `onHandlePress`, for users who cannot drag. */
const ActivityRow = ({activity, canHost, canReorder, onHandlePress}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const {haptics} = useAdapters();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const {template, title, questionCount, timeLimitSec} = activity.data;
  const isRunning = useRunningGames().some(
    game => game.activityId === activity.id,
  );
  const gameAction = isRunning ? 'join' : 'host';
  const routeParams = {activityId: activity.id};

  const handleLongPress = () => {
    haptics.playFeedback('light');
    startDrag();
  };

  return (
    <View role="listitem" style={[styles.item, isDragged && styles.dragged]}>
      <View style={styles.row}>
        <Touchable
          feedback="opacity"
          onPress={() => navigation.navigate('ActivityDetail', routeParams)}
          style={styles.content}>
          <TemplateIcon template={template} size={TEMPLATE_ICON_SIZE} />
          <View style={styles.titles}>
            <Text variant="titleSmall" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {joinDetails(
                t('events.activities.questionCount', {count: questionCount}),
                timeLimitSec &&
                  t('events.activities.timeLimit', {count: timeLimitSec}),
              )}
            </Text>
          </View>
        </Touchable>
        {activity.syncState === 'pending' && <SyncTag syncState="pending" />}
        {canHost && activity.syncState === 'synced' && (
          <Button
            isCompact
            variant={isRunning ? 'primary' : 'secondary'}
            label={t(`events.activities.${gameAction}`)}
            aria-label={t(`events.activities.${gameAction}Label`, {title})}
            onPress={() => navigation.navigate('LiveGame', routeParams)}
          />
        )}
        {canReorder && (
          <IconButton
            icon="drag-horizontal-variant"
            color={isDragged ? 'primary' : 'onSurfaceVariant'}
            label={t('events.activities.move', {title})}
            delayLongPress={DRAG_DELAY_MS}
            onLongPress={handleLongPress}
            onPress={onHandlePress}
            style={styles.handle}
          />
        )}
      </View>
      {activity.syncState === 'failed' && (
        <FailedWriteNotice record={activity} />
      )}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    item: {gap: SPACING.sm, padding: SPACING.sm, borderRadius: RADII.card},
    dragged: {
      ...FLOATING_SHADOW,
      backgroundColor: colors.surface,
      transform: [{rotate: '-1deg'}],
    },
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
    },
    // Keeps a right-to-left title above its details.
    title: {textAlign: 'left'},
    titles: {flex: 1},
    handle: {marginRight: -SPACING.sm},
  });

export default ActivityRow;
