import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import TextField from '../../../components/TextField';
import {SPACING} from '../../../constants/theme';
import {findDuplicateOptionIndex} from '../../../domain/feed/polls';
import {
  MAX_POLL_OPTION_COUNT,
  MAX_POLL_OPTION_LENGTH,
  MIN_POLL_OPTION_COUNT,
} from '../../../domain/records/feed';
import {useConfirmedAction} from '../../../hooks/useConfirmedAction';

/** `onChange(undefined)` removes the poll. */
const PollEditor = ({options, onChange}) => {
  const {t} = useTranslation();
  const inputRefs = useRef([]);
  const [addedIndex, setAddedIndex] = useState(null);
  const duplicateIndex = findDuplicateOptionIndex(options);
  const canRemoveOption = options.length > MIN_POLL_OPTION_COUNT;
  const isBlank = options.every(option => option.trim() === '');

  const addOption = () => {
    setAddedIndex(options.length);
    onChange([...options, '']);
  };

  const removePoll = () => onChange(undefined);
  const [confirmRemoval] = useConfirmedAction(() => ({
    title: t('feed.poll.removeTitle'),
    body: t('feed.poll.removeBody'),
    confirmLabel: t('feed.poll.remove'),
    onConfirm: removePoll,
  }));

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
          ref={input => {
            inputRefs.current[index] = input;
          }}
          autoFocus={index === addedIndex}
          label={t('feed.poll.option', {position: index + 1})}
          value={option}
          error={getError(option, index)}
          {...(index < options.length - 1 && {
            returnKeyType: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: () => inputRefs.current[index + 1].focus(),
          })}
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
      <View style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label={t('feed.poll.addOption')}
          isDisabled={options.length === MAX_POLL_OPTION_COUNT}
          onPress={addOption}
        />
        <Button
          isCompact
          variant="text"
          label={t('feed.poll.remove')}
          onPress={isBlank ? removePoll : confirmRemoval}
        />
      </View>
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
