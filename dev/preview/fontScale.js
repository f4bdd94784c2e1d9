import {Dimensions, StyleSheet, Text, TextInput} from 'react-native';
import {mapProps} from './mapProps';

const DEFAULT_ROOT_FONT_SIZE = 16;

const scaleTextProps = props => {
  if (props.allowFontScaling === false) {
    return props;
  }
  const scaleLength = length => {
    if (typeof length !== 'number') {
      return length;
    }
    const scaledLength = `${length / DEFAULT_ROOT_FONT_SIZE}rem`;
    return props.maxFontSizeMultiplier
      ? `min(${scaledLength}, ${length * props.maxFontSizeMultiplier}px)`
      : scaledLength;
  };
  const {fontSize, lineHeight} = StyleSheet.flatten(props.style);
  return {
    ...props,
    style: [
      props.style,
      {fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight)},
    ],
  };
};

const updateFontScale = () => {
  const {fontSize} = getComputedStyle(document.documentElement);
  Dimensions.get('window').fontScale =
    parseFloat(fontSize) / DEFAULT_ROOT_FONT_SIZE;
};

/**
 * Makes the root element's font size stand in for the phone's text size, which react-native-web fixes at 1.
 * `fontScale` follows a change at the next resize. `adjustsFontSizeToFit` is not emulated.
 */
export const emulateFontScale = () => {
  mapProps(Text, scaleTextProps);
  mapProps(TextInput, scaleTextProps);
  Dimensions.addEventListener('change', updateFontScale);
  updateFontScale();
};
