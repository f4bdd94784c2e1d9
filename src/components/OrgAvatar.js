import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Svg, {Path} from 'react-native-svg';
import {BRAND_COLORS} from '../constants/theme';
import {getInitial} from '../domain/names';
import {selectByHash} from '../domain/selectByHash';
import Text from './Text';

/** A folded square. Its colour follows the initial, so it is stable while a name is typed. */
const OrgAvatar = ({name, size = 40}) => {
  const {teamColors} = useTheme();
  const initial = getInitial(name);
  const fill = selectByHash(
    [BRAND_COLORS.violet, teamColors.teal.base, teamColors.pink.base],
    initial,
  );
  const foreground =
    fill === BRAND_COLORS.violet ? BRAND_COLORS.white : BRAND_COLORS.navy;

  return (
    <View aria-hidden style={[styles.container, {width: size, height: size}]}>
      <Svg
        viewBox="0 0 40 40"
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}>
        <Path
          d="M12 0H28L40 12V28a12 12 0 0 1-12 12H12A12 12 0 0 1 0 28V12A12 12 0 0 1 12 0Z"
          fill={fill}
        />
        <Path
          d="M28 0L40 12H33a5 5 0 0 1-5-5Z"
          fill={foreground}
          opacity={0.45}
        />
      </Svg>
      <Text
        variant="titleLarge"
        color={foreground}
        allowFontScaling={false}
        style={{fontSize: size * 0.42, lineHeight: size * 0.56}}>
        {initial}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center'},
});

export default OrgAvatar;
