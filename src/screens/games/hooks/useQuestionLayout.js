import {useWindowDimensions} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';

const ONE_LINE_PROMPT_LENGTH = 22;
const LONG_CHOICE_PATTERN = /.{19}|\S{12}/;
/** Text that a half-width tile would break inside a word, or wrap to more than three lines. */
const WIDE_CHOICE_PATTERN = /.{41}|[^\s-]{16}/;
const VISUAL_HEIGHT_FRACTION = 0.24;
const REDUCED_VISUAL_HEIGHT_FRACTION = 0.17;
const MAX_TILE_HEIGHT = 136;
/** The safe areas, title bar, prompt, countdown and gaps of the full layout. */
const FIXED_CONTENT_HEIGHT = 372;

/** Sizes that fit the question and its answers on one screen, above the keyboard if it is open. */
export const useQuestionLayout = question => {
  const {prompt, clue, choices = []} = question;
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  const height = useWindowDimensions().height - keyboardHeight;
  const isShort = useIsShortScreen() || keyboardHeight > 0;
  const isWide =
    useIsLargeText() ||
    choices.some(choice => WIDE_CHOICE_PATTERN.test(choice));
  const hasMedia = Boolean(question.media || question.assetId);
  const hasVisual = hasMedia || Boolean(clue);
  const promptLineCount = Math.ceil(prompt.length / ONE_LINE_PROMPT_LENGTH);
  const isPromptLong = promptLineCount > (hasVisual ? 1 : 3);
  const isContentTall =
    (hasMedia && Boolean(clue)) || (hasVisual && promptLineCount > 2);
  const isCompact = isShort || isContentTall;
  const isMinimal = isShort && isContentTall;
  const hasLongChoice = choices.some(choice =>
    LONG_CHOICE_PATTERN.test(choice),
  );
  const visualHeight =
    height *
    (isMinimal ? REDUCED_VISUAL_HEIGHT_FRACTION : VISUAL_HEIGHT_FRACTION);
  const gridTileHeight = Math.min(
    MAX_TILE_HEIGHT,
    (height * (1 - VISUAL_HEIGHT_FRACTION) - FIXED_CONTENT_HEIGHT) / 2,
  );

  return {
    isCompact,
    isWide,
    isInline: isWide || isMinimal,
    showsTemplateIcon: !hasVisual && !isCompact,
    visualHeight,
    ...(isCompact
      ? {
          ringSize: 64,
          tileHeight: isWide || isMinimal ? 48 : 76,
          promptVariant: isPromptLong ? 'titleMedium' : 'titleLarge',
          choiceVariant:
            hasLongChoice || isMinimal ? 'labelMedium' : 'labelLarge',
        }
      : {
          ringSize: 96,
          tileHeight: isWide ? 64 : gridTileHeight,
          promptVariant: isPromptLong ? 'headlineSmall' : 'headlineLarge',
          choiceVariant: hasLongChoice ? 'titleMedium' : 'titleLarge',
        }),
  };
};
