import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import {RADII, SPACING} from '../../../../constants/theme';
import {LEAVE_TYPES} from '../../../../domain/leave';
import {useThemedStyles} from '../../../../hooks/useThemedStyles';
import LeaveTypeIcon from './LeaveTypeIcon';

const LeaveTypePicker = ({value, onChange}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View
      role="radiogroup"
      aria-label={t('work.leaveForm.type')}
      style={styles.options}>
      {LEAVE_TYPES.map(type => (
        <Touchable
          key={type}
          role="radio"
          aria-checked={type === value}
          onPress={() => onChange(type)}
          style={[styles.option, type === value && styles.selectedOption]}>
          <LeaveTypeIcon type={type} />
          <Text
            variant="labelMedium"
            color={type === value ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={1}
            adjustsFontSizeToFit>
            {t(`work.leave.shortTypes.${type}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    options: {flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm},
    option: {
      flex: 1,
      alignItems: 'center',
      gap: SPACING.sm,
      paddingVertical: SPACING.md + 1,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
    },
    selectedOption: {
      paddingVertical: SPACING.md,
      borderWidth: 2,
      borderColor: colors.primary,
    },
  });

export default LeaveTypePicker;
