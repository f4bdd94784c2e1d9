import MediaPager from '../../components/MediaPager';

/** Route params are `{items, initialIndex?}`. */
const MediaViewerScreen = ({route: {params}}) => (
  <MediaPager items={params.items} initialIndex={params.initialIndex} />
);

export default MediaViewerScreen;
