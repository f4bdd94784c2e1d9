import ActivityBuilderScreen from './ActivityBuilderScreen';
import ActivityDetailScreen from './ActivityDetailScreen';
import ActivityEditorScreen from './ActivityEditorScreen';
import QuestionEditorScreen from './QuestionEditorScreen';

export const ACTIVITIES_SCREENS = {
  ActivityBuilder: {component: ActivityBuilderScreen},
  ActivityDetail: {
    component: ActivityDetailScreen,
    getId: ({params}) => params.activityId,
  },
  ActivityEditor: {component: ActivityEditorScreen},
  QuestionEditor: {component: QuestionEditorScreen},
};
