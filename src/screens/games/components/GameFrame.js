import {StyleSheet, View} from 'react-native';
import Screen from '../../../components/Screen';
import Text from '../../../components/Text';
import {GUTTER, MIN_TOUCH_SIZE, SPACING} from '../../../constants/theme';
import {MAX_FIXED_FONT_SCALE} from '../fontScale';
import CloseGameButton from './CloseGameButton';
import GameBackground from './GameBackground';

/** A full-bleed game screen. `trailing` ends the title bar, and `notice` stays above the scrolling content. */
const GameFrame = ({
  title,
  trailing,
  notice,
  footer,
  background = <GameBackground />,
  children,
}) => (
  <Screen
    isScrollable
    statusBarStyle="light-content"
    background={background}
    footer={footer}
    contentStyle={styles.content}
    header={
      <View style={styles.header}>
        <View style={styles.bar}>
          <CloseGameButton />
          <Text
            variant="titleSmall"
            color="onGame"
            isCentered
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            numberOfLines={2}
            style={styles.title}>
            {title}
          </Text>
          <View style={styles.trailing}>{trailing}</View>
        </View>
        {notice}
      </View>
    }>
    {children}
  </Screen>
);

const styles = StyleSheet.create({
  header: {gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: 6},
  bar: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  title: {flex: 1},
  trailing: {minWidth: MIN_TOUCH_SIZE},
  content: {gap: SPACING.md, paddingBottom: SPACING.sm},
});

export default GameFrame;
