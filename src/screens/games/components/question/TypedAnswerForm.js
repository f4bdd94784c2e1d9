import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {
  LIGHT_THEME,
  RADII,
  SPACING,
  TYPOGRAPHY,
} from '../../../../constants/theme';
import {MAX_ANSWER_LENGTH} from '../../../../domain/records/activities';
import GameButton from '../GameButton';

// Leaves room for an article and punctuation that the expected answer lacks.
const MAX_TYPED_LENGTH = MAX_ANSWER_LENGTH + 20;
// The field is white in both themes.
const {colors} = LIGHT_THEME;

const TypedAnswerForm = ({submittedText, isDisabled, onSubmit}) => {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const canSubmit = !isDisabled && text.trim() !== '';
  const submitText = () => canSubmit && onSubmit(text.trim());

  return (
    <View style={styles.form}>
      <TextInput
        aria-label={t('games.question.yourAnswer')}
        placeholder={t('games.question.yourAnswer')}
        placeholderTextColor={colors.onSurfaceVariant}
        value={submittedText ?? text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        readOnly={isDisabled}
        autoFocus={!isDisabled}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="send"
        maxFontSizeMultiplier={1.4}
        maxLength={MAX_TYPED_LENGTH}
        style={styles.input}
      />
      <GameButton
        label={t(submittedText ? 'games.question.sent' : 'games.question.send')}
        isDisabled={!canSubmit}
        onPress={submitText}
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  form: {flexDirection: 'row', gap: SPACING.sm},
  input: {
    ...TYPOGRAPHY.titleLarge,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    color: colors.onSurface,
  },
  button: {minWidth: 80},
});

export default TypedAnswerForm;
