import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';
import IconButton from '../../../components/IconButton';
import IconLabel from '../../../components/IconLabel';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {RADII, SPACING} from '../../../constants/theme';
import {useAdapters} from '../../../hooks/useClient';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import QuestionPicture from './QuestionPicture';

export const DRAG_DELAY_MS = 350;

/** A long press starts a drag. */
const QuestionRow = ({
  question,
  position,
  showsAnswer,
  onPress,
  onMenuPress,
}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {haptics} = useAdapters();
  const startDrag = useReorderableDrag();

  return (
    <View testID="question-row" style={styles.card}>
      <Touchable
        feedback="opacity"
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={() => {
          haptics.playFeedback('light');
          startDrag();
        }}
        onPress={onPress}
        style={styles.content}>
        <Text
          variant="titleSmall"
          color="primary"
          isCentered
          style={styles.position}>
          {position}
        </Text>
        <QuestionPicture question={question} style={styles.picture} />
        <View style={styles.texts}>
          <Text variant="titleSmall" style={styles.text}>
            {question.prompt}
          </Text>
          {Boolean(question.clue) && (
            <Text numberOfLines={3} style={styles.text}>
              {question.clue}
            </Text>
          )}
          <View style={styles.details}>
            {showsAnswer ? (
              <IconLabel
                icon="check-circle"
                color="tertiary"
                label={question.answer}
                style={styles.detail}
              />
            ) : (
              <IconLabel
                icon="eye-off-outline"
                label={t('activities.editor.answerHidden')}
              />
            )}
            <IconLabel
              icon="timer-outline"
              label={t('activities.timeLimit.value', {
                timeLimitSec: question.timeLimitSec,
              })}
            />
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        color="onSurfaceVariant"
        label={t('activities.editor.questionOptions', {position})}
        onPress={onMenuPress}
      />
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      marginBottom: SPACING.sm,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingVertical: SPACING.md,
      paddingLeft: 10,
    },
    position: {minWidth: 20},
    picture: {
      width: 64,
      height: 48,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: RADII.checkbox,
    },
    texts: {flex: 1, gap: SPACING.xs},
    text: {textAlign: 'left'},
    details: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md},
    detail: {maxWidth: '100%'},
  });

export default QuestionRow;
