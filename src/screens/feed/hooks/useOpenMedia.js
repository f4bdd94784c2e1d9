import {useNavigation} from '@react-navigation/native';

/** Returns `openMedia(index)`, which shows the post's media in the viewer. */
export const useOpenMedia = ({authorId, createdAt, data}) => {
  const navigation = useNavigation();
  return initialIndex =>
    navigation.navigate('MediaViewer', {
      items: data.media,
      initialIndex,
      attribution: {authorId, createdAt},
    });
};
