import {create as createQrSymbol} from 'qrcode';
import {useMemo} from 'react';
import Svg, {Path} from 'react-native-svg';

// The highest level, so that a logo may cover the centre.
const ERROR_CORRECTION_LEVEL = 'H';

/** Returns an SVG path with a unit square for each dark module. */
const buildPath = ({data, size}) =>
  Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');

/** Draws only the dark modules. Its parent supplies a light background and margin. */
const QrCode = ({value, size, color}) => {
  const {modules} = useMemo(
    () => createQrSymbol(value, {errorCorrectionLevel: ERROR_CORRECTION_LEVEL}),
    [value],
  );
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${modules.size} ${modules.size}`}>
      <Path d={buildPath(modules)} fill={color} />
    </Svg>
  );
};

export default QrCode;
