import {useWindowDimensions} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';

const ONE_LINE_PROMPT_LENGTH = 22;
const MAX_LARGE_CHOICE_LENGTH = 18;
const LONG_WORD_PATTERN = /\S{12}/;
const VISUAL_HEIGHT_FRACTION = 0.24;
const MAX_TILE_HEIGHT = 136;
/** The safe areas, title bar, prompt, countdown and gaps of the full layout. */
const FIXED_CONTENT_HEIGHT = 372;

const isLongChoice = choice =>
  choice.length > MAX_LARGE_CHOICE_LENGTH || LONG_WORD_PATTERN.test(choice);

/** Sizes that fit the question and its answers on one screen, above the keyboard if it is open. */
export const useQuestionLayout = ({prompt, choices = []}, hasVisual) => {
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const height = useWindowDimensions().height - keyboardHeight;
  const isCompact = useIsShortScreen() || keyboardHeight > 0;
  const visualHeight = height * VISUAL_HEIGHT_FRACTION;
  const isPromptLong =
    prompt.length > ONE_LINE_PROMPT_LENGTH * (hasVisual ? 1 : 3);
  const hasLongChoice = choices.some(isLongChoice);

  return isCompact
    ? {
        isCompact,
        visualHeight,
        ringSize: 64,
        tileHeight: 76,
        promptVariant: isPromptLong ? 'titleMedium' : 'titleLarge',
        choiceVariant: hasLongChoice ? 'labelMedium' : 'labelLarge',
      }
    : {
        isCompact,
        visualHeight,
        ringSize: 96,
        tileHeight: Math.min(
          MAX_TILE_HEIGHT,
          (height - visualHeight - FIXED_CONTENT_HEIGHT) / 2,
        ),
        promptVariant: isPromptLong ? 'headlineSmall' : 'headlineLarge',
        choiceVariant: hasLongChoice ? 'titleMedium' : 'titleLarge',
      };
};
