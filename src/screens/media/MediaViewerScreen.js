import MediaPager from '../../components/MediaPager';

/** Route params are `{items, initialIndex?, title?}`. */
const MediaViewerScreen = ({route}) => {
  const {items, initialIndex, title} = route.params;
  return (
    <MediaPager
      items={items}
      initialIndex={initialIndex}
      getHeader={() => ({title})}
    />
  );
};

export default MediaViewerScreen;
