import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Notice from '../../../components/Notice';
import Text from '../../../components/Text';
import {GUTTER, SPACING} from '../../../constants/theme';
import {useMember} from '../../../hooks/useMembers';
import {useServerTime} from '../../../hooks/useServerTime';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {formatLeadingName} from '../../../i18n/chatFormatters';
import {formatDay} from '../../../i18n/formatters';

const DayDivider = ({timeMs}) => (
  <Text role="heading" variant="labelSmall" color="onSurfaceVariant" isCentered>
    {formatDay(timeMs, useServerTime())}
  </Text>
);

const UnreadDivider = ({count}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.unreadDivider}>
      <View style={styles.rule} />
      <Text variant="labelMedium" color="primary">
        {t('chat.unreadCount', {count})}
      </Text>
      <View style={styles.rule} />
    </View>
  );
};

const KeyChangeNotice = ({userId}) => {
  const {t} = useTranslation();
  const {name} = useMember(userId);
  return (
    <Notice
      icon="key-change"
      title={t('chat.keyChange.title', {name: formatLeadingName(name)})}
      body={t('chat.keyChange.body')}
    />
  );
};

const COMPONENT_BY_KIND = {
  day: DayDivider,
  unread: UnreadDivider,
  keyChange: KeyChangeNotice,
};

/** A timeline item other than a message. */
const TimelineMarker = ({item}) => {
  const styles = useThemedStyles(createStyles);
  const Marker = COMPONENT_BY_KIND[item.kind];
  return (
    <View style={styles.marker}>
      <Marker {...item} />
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    marker: {paddingHorizontal: GUTTER, paddingTop: SPACING.lg},
    unreadDivider: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
    },
    rule: {flex: 1, height: 1, backgroundColor: colors.primaryFixed},
  });

export default TimelineMarker;
