import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import {RADII, SPACING} from '../../../constants/theme';
import {replaceText} from '../../../domain/activities/questionForm';
import {
  MAX_ANSWER_LENGTH,
  MIN_CHOICE_COUNT,
} from '../../../domain/records/activities';
import AnswerShape, {ANSWER_SHAPES} from './AnswerShape';

const ChoiceFields = ({form, error, onChange}) => {
  const {choices, correctIndex} = form;
  const {t} = useTranslation();
  const {colors, teamColors} = useTheme();
  const inputsRef = useRef([]);

  return (
    <View style={styles.fields}>
      <Text
        role={error ? 'alert' : undefined}
        variant="bodySmall"
        color={error ? 'error' : 'onSurfaceVariant'}>
        {error || t('activities.question.choicesHint')}
      </Text>
      {ANSWER_SHAPES.map(({hue, path}, index) => (
        <TextField
          key={hue}
          ref={input => {
            inputsRef.current[index] = input;
          }}
          label={t('activities.question.choice', {position: index + 1})}
          placeholder={
            index < MIN_CHOICE_COUNT
              ? undefined
              : t('activities.question.optional')
          }
          value={choices[index]}
          maxLength={MAX_ANSWER_LENGTH}
          {...(index < choices.length - 1
            ? {
                returnKeyType: 'next',
                submitBehavior: 'submit',
                onSubmitEditing: () => inputsRef.current[index + 1].focus(),
              }
            : {returnKeyType: 'done'})}
          onChangeText={text =>
            onChange({choices: replaceText(choices, index, text)})
          }
          leading={
            <View
              style={[styles.mark, {backgroundColor: teamColors[hue].base}]}>
              <AnswerShape
                path={path}
                color={colors.onPrimaryFixed}
                size={16}
              />
            </View>
          }
          trailing={
            <IconButton
              role="radio"
              aria-checked={index === correctIndex}
              icon={index === correctIndex ? 'check-circle' : 'circle-outline'}
              color={index === correctIndex ? 'tertiary' : 'outline'}
              label={t('activities.question.markCorrect', {
                position: index + 1,
              })}
              onPress={() => onChange({correctIndex: index})}
              style={styles.radio}
            />
          }
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  fields: {gap: SPACING.md},
  mark: {padding: SPACING.sm, borderRadius: RADII.checkbox},
  radio: {marginRight: -SPACING.sm},
});

export default ChoiceFields;
