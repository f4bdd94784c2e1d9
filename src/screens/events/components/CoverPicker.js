import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconCircle from '../../../components/IconCircle';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../../constants/theme';
import {COVER_NAMES} from '../../../domain/events/covers';
import {useAdapters} from '../../../hooks/useClient';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import EventCover from './EventCover';

const GAP = SPACING.xs;

/** A strip of every cover, in which the selected one takes the remaining width. */
const CoverPicker = ({value, onChange}) => {
  const {t} = useTranslation();
  const {haptics} = useAdapters();
  const height = useIsShortScreen() ? 56 : 88;

  const selectCover = name => {
    haptics.playFeedback('selection');
    onChange(name);
  };

  return (
    <View style={styles.field}>
      <Text variant="labelMedium" color="onSurfaceVariant">
        {t('events.form.cover')}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('events.form.cover')}
        style={[styles.strip, {height}]}>
        {COVER_NAMES.map(name => (
          <Touchable
            key={name}
            role="radio"
            aria-checked={name === value}
            aria-label={t(`events.covers.${name}`)}
            hitSlop={GAP / 2}
            onPress={() => selectCover(name)}
            style={[styles.option, name === value && styles.selectedOption]}>
            <EventCover name={name} style={StyleSheet.absoluteFill} />
            {name === value && (
              <IconCircle icon="check-bold" tone="overlay" size={24} />
            )}
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: SPACING.sm},
  strip: {flexDirection: 'row', gap: GAP},
  option: {
    width: MIN_TOUCH_SIZE - GAP,
    alignItems: 'flex-end',
    overflow: 'hidden',
    padding: 6,
    borderRadius: RADII.control,
  },
  selectedOption: {flexGrow: 1},
});

export default CoverPicker;
