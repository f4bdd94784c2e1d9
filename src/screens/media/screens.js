import MediaViewerScreen from './MediaViewerScreen';

/** For every route that renders a `MediaPager`, whose swipes the stack's back gesture would intercept. */
export const MEDIA_PAGER_OPTIONS = {animation: 'fade', gestureEnabled: false};

export const MEDIA_SCREENS = {
  MediaViewer: {component: MediaViewerScreen, options: MEDIA_PAGER_OPTIONS},
};
