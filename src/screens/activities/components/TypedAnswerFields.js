import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import TextField from '../../../components/TextField';
import {SPACING} from '../../../constants/theme';
import {replaceText} from '../../../domain/activities/questionForm';
import {
  MAX_ALTERNATIVE_COUNT,
  MAX_ANSWER_LENGTH,
} from '../../../domain/records/activities';

const TypedAnswerFields = ({form, error, onChange}) => {
  const {choices, alternatives} = form;
  const {t} = useTranslation();
  const correctIndex = form.correctIndex ?? 0;

  return (
    <View style={styles.fields}>
      <TextField
        label={t('activities.question.answer')}
        hint={t('activities.question.answerHint')}
        error={error}
        value={choices[correctIndex]}
        maxLength={MAX_ANSWER_LENGTH}
        onChangeText={text =>
          onChange({
            correctIndex,
            choices: replaceText(choices, correctIndex, text),
          })
        }
      />
      {alternatives.map((alternative, index) => (
        <TextField
          key={index}
          label={t('activities.question.alternative', {position: index + 1})}
          value={alternative}
          maxLength={MAX_ANSWER_LENGTH}
          autoFocus={alternative === ''}
          onChangeText={text =>
            onChange({alternatives: replaceText(alternatives, index, text)})
          }
          trailing={
            <IconButton
              icon="close"
              color="onSurfaceVariant"
              label={t('activities.question.removeAlternative', {
                position: index + 1,
              })}
              onPress={() =>
                onChange({
                  alternatives: alternatives.filter(
                    (_, other) => other !== index,
                  ),
                })
              }
              style={styles.remove}
            />
          }
        />
      ))}
      {alternatives.length < MAX_ALTERNATIVE_COUNT && (
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label={t('activities.question.addAlternative')}
          onPress={() => onChange({alternatives: [...alternatives, '']})}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fields: {gap: SPACING.md},
  remove: {marginRight: -SPACING.sm},
});

export default TypedAnswerFields;
