import MediaPager from '../../components/MediaPager';

/** Route params are `{items, initialIndex?, attribution?}`. */
const MediaViewerScreen = ({route: {params}}) => (
  <MediaPager
    items={params.items}
    initialIndex={params.initialIndex}
    getAttribution={() => params.attribution}
  />
);

export default MediaViewerScreen;
