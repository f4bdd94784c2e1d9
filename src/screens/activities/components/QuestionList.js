import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import SectionHeader from '../../../components/SectionHeader';
import Text from '../../../components/Text';
import {GUTTER, SPACING} from '../../../constants/theme';
import {hasPack} from '../../../domain/activities/questionPacks';
import {MAX_QUESTION_COUNT} from '../../../domain/records/activities';
import {useDragReorder} from '../../../hooks/useDragReorder';
import {useOverlays} from '../../../hooks/useOverlays';
import EmptySection from '../../events/components/EmptySection';
import QuestionRow, {DRAG_DELAY_MS} from './QuestionRow';

// Later than a row's long press, so that it takes no touch from scrolling or the back swipe.
const createPanGesture = () =>
  Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20);

/** The editor's scrolling content: `children`, then the draft's questions. */
const QuestionList = ({draft, actions, children}) => {
  const {template, questions, hasAuthorSeenAnswers} = draft;
  const {t} = useTranslation();
  const {showActionSheet} = useOverlays();
  const panGesture = useMemo(createPanGesture, []);
  const reorderProps = useDragReorder(questions, actions.moveQuestion);

  const showQuestionMenu = (question, index) =>
    showActionSheet({
      title: t('activities.question.position', {position: index + 1}),
      actions: [
        {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => actions.openQuestion(question),
        },
        hasPack(template) && {
          icon: 'swap-horizontal',
          label: t('activities.editor.swap'),
          onPress: () => actions.swapQuestion(question),
        },
        index > 0 && {
          icon: 'arrow-up',
          label: t('activities.editor.moveUp'),
          onPress: () => actions.moveQuestion(question, index - 1),
        },
        index < questions.length - 1 && {
          icon: 'arrow-down',
          label: t('activities.editor.moveDown'),
          onPress: () => actions.moveQuestion(question, index + 1),
        },
        {
          icon: 'trash-can-outline',
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => actions.deleteQuestion(question),
        },
      ],
    });

  const header = (
    <View style={styles.header}>
      {children}
      {!hasAuthorSeenAnswers && (
        <Notice
          icon="eye-off-outline"
          title={t('activities.editor.hiddenTitle')}
          body={t('activities.editor.hiddenBody')}>
          <Button
            isCompact
            variant="outlined"
            label={t('activities.confirm.showAnswers.action')}
            onPress={actions.showAnswers}
          />
        </Notice>
      )}
      <SectionHeader
        title={t('activities.editor.questions')}
        action={
          hasPack(template) &&
          questions.length > 0 && {
            icon: 'shuffle-variant',
            label: t('activities.editor.swapAll'),
            onPress: actions.swapPackQuestions,
          }
        }
      />
    </View>
  );

  const footer = (
    <View style={styles.footer}>
      <Button
        variant="secondary"
        icon="pencil-plus-outline"
        label={t('activities.editor.writeQuestion')}
        isDisabled={questions.length >= MAX_QUESTION_COUNT}
        onPress={actions.openQuestion}
      />
      <Text variant="bodySmall" color="onSurfaceVariant" isCentered>
        {t('activities.editor.limit', {limit: MAX_QUESTION_COUNT})}
      </Text>
    </View>
  );

  return (
    <ReorderableList
      {...reorderProps}
      panGesture={panGesture}
      renderItem={({item, index}) => (
        <QuestionRow
          question={item}
          position={index + 1}
          showsAnswer={hasAuthorSeenAnswers}
          onPress={() => actions.openQuestion(item)}
          onMenuPress={() => showQuestionMenu(item, index)}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptySection
          icon="lightbulb-on-outline"
          tone="yellow"
          title={t('activities.editor.emptyTitle')}
          subtitle={t('activities.editor.emptyBody')}
        />
      }
      ListFooterComponent={questions.length > 0 ? footer : null}
      initialNumToRender={MAX_QUESTION_COUNT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER, paddingBottom: SPACING.lg},
  header: {gap: SPACING.lg, paddingBottom: SPACING.md},
  footer: {gap: SPACING.md},
});

export default QuestionList;
