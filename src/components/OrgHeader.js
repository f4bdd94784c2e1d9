import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {GUTTER, MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY} from '../constants/theme';
import {useIsShortScreen} from '../hooks/useIsShortScreen';
import Icon from './Icon';
import IconLabel from './IconLabel';
import OrgAvatar from './OrgAvatar';
import Text from './Text';
import Touchable from './Touchable';

const CHEVRON_SIZE = 20;
const AVERAGE_CHARACTER_WIDTH_EM = 0.53;

/** The largest text variant in which `name` is expected to fit `width`. */
const selectNameVariant = (name, width) =>
  ['titleLarge', 'titleMedium'].find(
    variant =>
      name.length * AVERAGE_CHARACTER_WIDTH_EM * TYPOGRAPHY[variant].fontSize <=
      width,
  ) ?? 'titleSmall';

/** `summary` is the organisation's snapshot or list entry. `children` are actions. */
const OrgHeader = ({summary, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name, status, memberCount} = summary;
  const {fontScale} = useWindowDimensions();
  const isShortScreen = useIsShortScreen();
  const [titleWidth, setTitleWidth] = useState(Infinity);

  return (
    <View style={styles.header}>
      <Touchable
        feedback="opacity"
        aria-label={t('common.org.switchFrom', {name})}
        onPress={() => navigation.navigate('OrgPicker')}
        style={styles.switcher}>
        <OrgAvatar name={name} size={isShortScreen ? 32 : 40} />
        <View
          style={styles.titles}
          onLayout={({nativeEvent}) => setTitleWidth(nativeEvent.layout.width)}>
          <View style={styles.titleRow}>
            <Text
              variant={selectNameVariant(
                name,
                (titleWidth - CHEVRON_SIZE) / fontScale,
              )}
              maxFontSizeMultiplier={1.4}
              numberOfLines={1}
              style={styles.shrink}>
              {name}
            </Text>
            <Icon
              name="chevron-down"
              size={CHEVRON_SIZE}
              color="onSurfaceVariant"
            />
          </View>
          {status === 'disconnected' ? (
            <IconLabel
              icon="cloud-off-outline"
              color="error"
              maxFontSizeMultiplier={1.3}
              label={t('common.org.disconnected')}
            />
          ) : (
            <IconLabel
              icon="lock-outline"
              maxFontSizeMultiplier={1.3}
              label={t('common.org.private', {count: memberCount})}
            />
          )}
        </View>
      </Touchable>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  switcher: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  titles: {flex: 1},
  titleRow: {flexDirection: 'row', alignItems: 'center'},
  shrink: {flexShrink: 1},
});

export default OrgHeader;
