import AcknowledgementsScreen from './AcknowledgementsScreen';
import ComposerScreen from './ComposerScreen';
import EditPostScreen from './EditPostScreen';
import PostDetailScreen from './PostDetailScreen';
import PostSearchScreen from './PostSearchScreen';
import ReactionsScreen from './ReactionsScreen';

export const FEED_SCREENS = {
  Acknowledgements: {component: AcknowledgementsScreen},
  Composer: {component: ComposerScreen},
  EditPost: {component: EditPostScreen},
  PostDetail: {component: PostDetailScreen, getId: ({params}) => params.postId},
  PostSearch: {component: PostSearchScreen},
  Reactions: {component: ReactionsScreen},
};
