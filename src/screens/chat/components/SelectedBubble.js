import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {Portal, useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import MediaImage from '../../../components/MediaImage';
import Text from '../../../components/Text';
import {FLOATING_SHADOW, GUTTER, RADII} from '../../../constants/theme';
import {OrgContext, useOrg} from '../../../hooks/useOrg';
import {BUBBLE_BODY_STYLE, getBubbleTone} from './MessageBubble';
import MessageFooter from './MessageFooter';
import {PHOTO_FRAME_STYLE} from './MessagePhotos';

// The sheet's handle, emoji row and padding, and a gap above it.
const SHEET_CHROME_HEIGHT = 124;
// A narrow bubble grows up to this width, to fit the footer that its original may lack.
const MAX_WIDENED_WIDTH = 220;

/** Repeats the long-pressed bubble above the backdrop: at its `frame`, or higher if the sheet would cover it. */
const SelectedBubble = ({message, status, frame, actionsHeight}) => {
  const {body, media} = message.data;
  const org = useOrg();
  const {container, onContainer} = useTheme().tones[getBubbleTone(status)];
  const sheetHeight =
    actionsHeight + SHEET_CHROME_HEIGHT + useSafeAreaInsets().bottom;
  const frameBottom = useWindowDimensions().height - frame.y - frame.height;
  const hasPhotos = media.length > 0;
  const layout = {
    ...(status ? {right: GUTTER} : {left: frame.x}),
    minWidth: frame.width,
    maxWidth: Math.max(Math.ceil(frame.width), MAX_WIDENED_WIDTH),
    bottom: Math.max(frameBottom, sheetHeight),
  };

  // The portal's host is outside the organisation's provider.
  return (
    <Portal>
      <OrgContext value={org}>
        <View
          aria-hidden
          style={[styles.bubble, layout, {backgroundColor: container}]}>
          {hasPhotos && (
            <View style={styles.photos}>
              {media.map((item, index) => (
                <MediaImage key={index} item={item} style={styles.photo} />
              ))}
            </View>
          )}
          <View style={BUBBLE_BODY_STYLE}>
            {body !== '' && (
              <Text
                color={onContainer}
                numberOfLines={hasPhotos ? 2 : 4}
                style={styles.text}>
                {body}
              </Text>
            )}
            <MessageFooter isRequired message={message} status={status} />
          </View>
        </View>
      </OrgContext>
    </Portal>
  );
};

const styles = StyleSheet.create({
  bubble: {
    ...FLOATING_SHADOW,
    position: 'absolute',
    borderRadius: RADII.card,
    pointerEvents: 'none',
  },
  photos: {...PHOTO_FRAME_STYLE, columnGap: PHOTO_FRAME_STYLE.margin},
  photo: {flex: 1, height: 96},
  text: {maxWidth: '100%'},
});

export default SelectedBubble;
