import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconCircle from '../../../../components/IconCircle';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import {RADII, SPACING} from '../../../../constants/theme';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {useMemberNames} from '../../../../hooks/useMembers';
import {useOrg} from '../../../../hooks/useOrg';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import {formatTime} from '../../../../i18n/formatters';

// Keeps a line, and the two sides of an arrow, in left-to-right order around right-to-left names.
const LEFT_TO_RIGHT_MARK = '\u200E';

const HistoryRow = ({entry, action, record, hasConnector}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const org = useOrg();
  const getMemberName = useMemberNames();
  const {text, detail, change, link, route} = action.describeEntry({
    entry,
    record,
    org,
    t,
    getMemberName,
  });
  const actorName =
    entry.actorId === org.userId
      ? t('common.you')
      : getMemberName(entry.actorId);
  const textOffset =
    !detail && !change && !link && !isLargeText && styles.centeredOnIcon;
  const timeText = (
    <Text variant="bodySmall" color="onSurfaceVariant" style={textOffset}>
      {formatTime(entry.at)}
    </Text>
  );

  const content = (
    <>
      <View style={styles.timeline}>
        <IconCircle icon={action.icon} tone={action.tone} />
        {hasConnector && <View style={styles.connector} />}
      </View>
      <View style={[styles.description, textOffset]}>
        <Text>
          {LEFT_TO_RIGHT_MARK}
          {entry.actorId && <Text variant="titleSmall">{actorName} </Text>}
          {text}
        </Text>
        {Boolean(detail) && (
          <Text
            variant="bodySmall"
            color="onSurfaceVariant"
            numberOfLines={3}
            style={styles.detail}>
            {detail}
          </Text>
        )}
        {change && (
          <Text
            variant="bodySmall"
            color="onSurfaceVariant"
            aria-label={t('admin.history.change', change)}>
            {LEFT_TO_RIGHT_MARK}
            <Text
              variant="bodySmall"
              color="onSurfaceVariant"
              style={styles.previousValue}>
              {change.previousValue}
            </Text>
            {`${isLargeText ? '\n' : ' '}${LEFT_TO_RIGHT_MARK}→ `}
            <Text variant="labelMedium">{change.value}</Text>
          </Text>
        )}
        {link && (
          <Text variant="labelMedium" color="primary">
            {link}
          </Text>
        )}
        {isLargeText && timeText}
      </View>
      {!isLargeText && timeText}
    </>
  );

  return route ? (
    <Touchable
      feedback="opacity"
      onPress={() => navigation.navigate(route.name, route.params)}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    row: {minHeight: 62, flexDirection: 'row', gap: SPACING.md},
    timeline: {alignItems: 'center'},
    connector: {
      flex: 1,
      width: 2,
      marginVertical: SPACING.xs,
      borderRadius: RADII.pill,
      backgroundColor: colors.outlineVariant,
    },
    description: {flex: 1, marginTop: -2, paddingBottom: SPACING.lg},
    centeredOnIcon: {paddingTop: SPACING.sm},
    detail: {textAlign: 'left'},
    previousValue: {textDecorationLine: 'line-through'},
  });

export default HistoryRow;
