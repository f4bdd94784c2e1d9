import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsActive, useReorderableDrag} from 'react-native-reorderable-list';
import Button from '../../../components/Button';
import FailedWriteNotice from '../../../components/FailedWriteNotice';
import IconButton from '../../../components/IconButton';
import IconLabel from '../../../components/IconLabel';
import SyncTag from '../../../components/SyncTag';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {FLOATING_SHADOW, RADII, SPACING} from '../../../constants/theme';
import {useAdapters} from '../../../hooks/useClient';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useIsNarrowScreen} from '../../../hooks/useIsNarrowScreen';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {formatRound} from '../../../i18n/gameFormatters';
import TemplateIcon from '../../activities/components/TemplateIcon';
import {useGameEntry} from '../../games/hooks/useGameEntry';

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
  const {template, title, questionCount} = activity.data;
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const {action, status, openGame} = useGameEntry(activity.id);

  const handleLongPress = () => {
    haptics.playFeedback('light');
    startDrag();
  };

  const gameControl =
    activity.syncState === 'pending' ? (
      <SyncTag syncState="pending" />
    ) : (
      canHost &&
      activity.syncState === 'synced' && (
        <Button
          isCompact
          variant={status ? 'primary' : 'secondary'}
          label={t(`games.entry.${action}.short`)}
          aria-label={t(`games.entry.${action}.named`, {title})}
          onPress={openGame}
        />
      )
    );

  return (
    <View role="listitem" style={[styles.item, isDragged && styles.dragged]}>
      <View style={styles.row}>
        <Touchable
          feedback="opacity"
          onPress={() =>
            navigation.navigate('ActivityDetail', {activityId: activity.id})
          }
          style={styles.content}>
          <TemplateIcon template={template} size={TEMPLATE_ICON_SIZE} />
          <View style={styles.titles}>
            <Text variant="titleSmall" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {status ? (
              <IconLabel
                icon="broadcast"
                color="primary"
                label={status}
                numberOfLines={2}
              />
            ) : (
              <Text variant="bodySmall" color="onSurfaceVariant">
                {formatRound(
                  isNarrowScreen ? {template, questionCount} : activity.data,
                )}
              </Text>
            )}
          </View>
        </Touchable>
        {!isLargeText && gameControl}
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
      {isLargeText && gameControl && (
        <View style={styles.stackedControl}>{gameControl}</View>
      )}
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
    stackedControl: {
      alignItems: 'flex-start',
      marginLeft: TEMPLATE_ICON_SIZE + SPACING.md,
    },
    handle: {marginRight: -SPACING.sm},
  });

export default ActivityRow;
