import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Icon from '../../../../components/Icon';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import {RADII, SPACING, TEAM_HUES} from '../../../../constants/theme';
import {TEAM_ICONS} from '../../../../domain/records/org';

/** `options` are `{value, label, backgroundColor, icon?, iconColor}`. */
const OptionGrid = ({label, options, value, onChange}) => (
  <View style={styles.field}>
    <Text variant="labelMedium" color="onSurfaceVariant">
      {label}
    </Text>
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.option, {backgroundColor: option.backgroundColor}]}>
          {option.icon && (
            <Icon name={option.icon} size={24} color={option.iconColor} />
          )}
        </Touchable>
      ))}
    </View>
  </View>
);

export const HuePicker = ({value, onChange}) => {
  const {t} = useTranslation();
  const {teamColors} = useTheme();

  return (
    <OptionGrid
      label={t('admin.teams.colour')}
      options={TEAM_HUES.map(hue => ({
        value: hue,
        label: t(`admin.teams.hues.${hue}`),
        backgroundColor: teamColors[hue].base,
        icon: hue === value && 'check-bold',
        iconColor: 'onPrimaryFixed',
      }))}
      value={value}
      onChange={onChange}
    />
  );
};

export const IconPicker = ({value, onChange}) => {
  const {t} = useTranslation();
  const {tones} = useTheme();

  return (
    <OptionGrid
      label={t('admin.teams.icon')}
      options={TEAM_ICONS.map(icon => {
        const tone = tones[icon === value ? 'inverse' : 'neutral'];
        return {
          value: icon,
          label: t(`admin.teams.icons.${icon}`),
          backgroundColor: tone.container,
          icon,
          iconColor: tone.onContainer,
        };
      })}
      value={value}
      onChange={onChange}
    />
  );
};

const styles = StyleSheet.create({
  field: {gap: SPACING.sm},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  // Four options to a row.
  option: {
    flexBasis: '22%',
    flexGrow: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
