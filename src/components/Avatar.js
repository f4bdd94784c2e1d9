import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADII, TEAM_HUES} from '../constants/theme';
import {getInitial, getInitials} from '../domain/names';
import {selectByHash} from '../domain/selectByHash';
import MediaImage from './MediaImage';
import Text from './Text';

const MIN_SIZE_FOR_TWO_INITIALS = 32;

/** Decorative: the name always appears beside it. `photo` is a media item. */
const Avatar = ({userId, name, photo, size = 40, style}) => {
  const {container, onContainer} =
    useTheme().teamColors[selectByHash(TEAM_HUES, userId)];
  const hasTwoInitials = size >= MIN_SIZE_FOR_TWO_INITIALS;
  const fontSize = size * (hasTwoInitials ? 0.36 : 0.44);

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {width: size, height: size, backgroundColor: container},
        style,
      ]}>
      <Text
        variant="titleLarge"
        color={onContainer}
        allowFontScaling={false}
        style={{fontSize, lineHeight: fontSize * 1.3}}>
        {hasTwoInitials ? getInitials(name) : getInitial(name)}
      </Text>
      {photo && <MediaImage item={photo} style={StyleSheet.absoluteFill} />}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.pill,
  },
});

export default Avatar;
