import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GUTTER, SPACING} from '../constants/theme';
import {useGoBack} from '../hooks/useGoBack';
import IconButton from './IconButton';
import Text from './Text';

/** The header of a stack screen. `children` are its actions; `isModal` shows Close instead of Back. */
const AppBar = ({title, subtitle, leading, isModal = false, children}) => {
  const {t} = useTranslation();
  const goBack = useGoBack();

  return (
    <View style={styles.bar}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={goBack}
      />
      {leading}
      <View style={styles.titles}>
        {Boolean(title) && (
          <Text role="heading" variant="titleLarge" numberOfLines={1}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text
            variant="bodySmall"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.4}
            numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: 6,
    paddingRight: GUTTER,
  },
  titles: {flex: 1},
});

export default AppBar;
