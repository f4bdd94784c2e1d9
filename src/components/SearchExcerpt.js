import {useTheme} from 'react-native-paper';
import {buildExcerpt} from '../domain/search';
import Text from './Text';

/**
 * The part of `text` around its first match of `searchText`. Matches keep their font, because a change of
 * font would disconnect the letters of an Arabic word.
 */
const SearchExcerpt = ({text, searchText, style}) => {
  const {container, onContainer} = useTheme().tones.brand;
  return (
    <Text numberOfLines={3} style={style}>
      {buildExcerpt(text, searchText).map((segment, index) =>
        segment.isMatch ? (
          <Text
            key={index}
            color={onContainer}
            style={{backgroundColor: container}}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
};

export default SearchExcerpt;
