import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {BRAND_COLORS, DARK_THEME, SPACING} from '../constants/theme';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useGoBack} from '../hooks/useGoBack';
import {useMember} from '../hooks/useMembers';
import {useOrg} from '../hooks/useOrg';
import {useServerTime} from '../hooks/useServerTime';
import {formatRelativeTime} from '../i18n/formatters';
import AppBar from './AppBar';
import IconButton from './IconButton';
import MediaStage from './MediaStage';
import MemberAvatar from './MemberAvatar';
import Screen from './Screen';
import Text from './Text';

const VIEWER_THEME = {
  ...DARK_THEME,
  colors: {...DARK_THEME.colors, background: BRAND_COLORS.black},
};

const ViewerAppBar = ({attribution, ...props}) => {
  const author = useMember(attribution?.authorId);
  const nowMs = useServerTime();
  const titles = attribution && {
    title: author.name,
    subtitle: formatRelativeTime(attribution.createdAt, nowMs),
    leading: (
      <MemberAvatar userId={author.userId} size={36} style={styles.avatar} />
    ),
  };
  return <AppBar isModal {...titles} {...props} />;
};

const PageControls = ({index, count, onSelectIndex}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.controls}>
      <IconButton
        icon="chevron-left"
        label={t('media.previous')}
        isDisabled={index === 0}
        onPress={() => onSelectIndex(index - 1)}
      />
      <Text
        aria-live="polite"
        variant="labelMedium"
        isCentered
        style={styles.position}>
        {t('media.position', {position: index + 1, count})}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('media.next')}
        isDisabled={index === count - 1}
        onPress={() => onSelectIndex(index + 1)}
      />
    </View>
  );
};

/**
 * A whole screen that shows one or more media `items`, with swipe, zoom, playback and Share. Its slots receive
 * the current index: `getAttribution` returns the item's `{authorId, createdAt}`, and `renderActions`
 * returns the icon buttons that follow Share.
 */
const MediaPager = ({
  items,
  initialIndex = 0,
  getAttribution,
  renderActions,
  onIndexChange,
}) => {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const {media} = useOrg();
  const galleryRef = useRef(null);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const [hasPaged, setHasPaged] = useState(false);
  const index = Math.min(selectedIndex, items.length - 1);
  const [shareItem, isSharing] = useAsyncAction(() =>
    media.shareMedia(items[index]),
  );

  // The gallery keeps its index when the last item is removed.
  useEffect(() => {
    if (index !== selectedIndex) {
      galleryRef.current?.setIndex(index);
    }
  }, [index, selectedIndex]);

  const handleIndexChange = nextIndex => {
    setSelectedIndex(nextIndex);
    setHasPaged(current => current || nextIndex !== initialIndex);
    onIndexChange?.(nextIndex);
  };

  return (
    <ThemeProvider theme={VIEWER_THEME}>
      <Screen
        header={
          <ViewerAppBar attribution={getAttribution?.(index)}>
            <IconButton
              icon="share-variant-outline"
              label={t('media.share')}
              isDisabled={isSharing}
              onPress={shareItem}
            />
            {renderActions?.(index)}
          </ViewerAppBar>
        }
        footer={
          items.length > 1 && (
            <PageControls
              index={index}
              count={items.length}
              onSelectIndex={nextIndex =>
                galleryRef.current.setIndex(nextIndex)
              }
            />
          )
        }>
        <MediaStage
          galleryRef={galleryRef}
          items={items}
          index={index}
          shouldAutoplay={!hasPaged}
          onIndexChange={handleIndexChange}
          onDismiss={goBack}
        />
      </Screen>
    </ThemeProvider>
  );
};

const styles = StyleSheet.create({
  avatar: {marginRight: SPACING.sm},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  position: {minWidth: 96},
});

export default MediaPager;
