import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import IconLabel from '../../../components/IconLabel';
import TextField from '../../../components/TextField';
import {SPACING} from '../../../constants/theme';
import {findDuplicateOptionIndex} from '../../../domain/feed/polls';
import {
  MAX_POLL_OPTION_COUNT,
  MAX_POLL_OPTION_LENGTH,
  MIN_POLL_OPTION_COUNT,
} from '../../../domain/records/feed';

/** `onChange(undefined)` removes the poll. A posted poll is read-only, because votes refer to its options by index. */
const PollEditor = ({options, isReadOnly, onChange}) => {
  const {t} = useTranslation();
  const duplicateIndex = findDuplicateOptionIndex(options);
  const canRemoveOption = !isReadOnly && options.length > MIN_POLL_OPTION_COUNT;

  const getError = (option, index) => {
    if (option.trim().length > MAX_POLL_OPTION_LENGTH) {
      return t('feed.tooLong', {
        length: option.trim().length,
        limit: MAX_POLL_OPTION_LENGTH,
      });
    }
    return index === duplicateIndex ? t('feed.poll.duplicate') : undefined;
  };

  return (
    <>
      {options.map((option, index) => (
        <TextField
          key={index}
          label={t('feed.poll.option', {position: index + 1})}
          value={option}
          error={getError(option, index)}
          readOnly={isReadOnly}
          onChangeText={text =>
            onChange(
              options.map((other, otherIndex) =>
                otherIndex === index ? text : other,
              ),
            )
          }
          trailing={
            canRemoveOption && (
              <IconButton
                icon="close"
                size={32}
                color="onSurfaceVariant"
                label={t('feed.poll.removeOption', {position: index + 1})}
                onPress={() =>
                  onChange(
                    options.filter((_, otherIndex) => otherIndex !== index),
                  )
                }
              />
            )
          }
        />
      ))}
      {isReadOnly ? (
        <IconLabel
          icon="lock-outline"
          numberOfLines={3}
          label={t('feed.poll.readOnly')}
        />
      ) : (
        <View style={styles.actions}>
          <Button
            isCompact
            variant="secondary"
            icon="plus"
            label={t('feed.poll.addOption')}
            isDisabled={options.length === MAX_POLL_OPTION_COUNT}
            onPress={() => onChange([...options, ''])}
          />
          <Button
            isCompact
            variant="text"
            label={t('feed.poll.remove')}
            onPress={() => onChange(undefined)}
          />
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});

export default PollEditor;
