import chunk from 'lodash/chunk';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {RADII, SPACING} from '../../../constants/theme';
import {useAdapters} from '../../../hooks/useClient';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import {TEMPLATE_ARTWORK, getTemplateColor} from '../templateArtwork';
import TemplateIcon from './TemplateIcon';

const TEMPLATES = Object.keys(TEMPLATE_ARTWORK).filter(
  template => template !== 'custom',
);
const TILE_RADIUS = 20;

const TemplateTile = ({template, isSelected, onPress}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const backgroundColor = getTemplateColor(useTheme(), template);
  const iconSize = useIsShortScreen() ? 56 : 88;
  const name = t(`activities.templates.${template}.name`);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={name}
      onPress={onPress}
      style={[styles.tile, {backgroundColor}]}>
      <TemplateIcon template={template} size={iconSize} />
      <Text
        variant="titleSmall"
        color="onPrimaryFixed"
        isCentered
        style={styles.name}>
        {name.replace(/ (?=\S+$)/, '\n')}
      </Text>
      {isSelected && (
        <>
          <View style={styles.outline} />
          <View style={styles.check}>
            <Icon name="check-bold" size={16} color="background" />
          </View>
        </>
      )}
    </Touchable>
  );
};

const TemplateGrid = ({value, onChange}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {haptics} = useAdapters();
  const columnCount = useIsLargeText() ? 2 : 3;

  const selectTemplate = template => {
    haptics.playFeedback('selection');
    onChange(template);
  };

  return (
    <View
      role="radiogroup"
      aria-label={t('activities.picker.title')}
      style={styles.grid}>
      {chunk(TEMPLATES, columnCount).map(templates => (
        <View key={templates[0]} style={styles.row}>
          {templates.map(template => (
            <TemplateTile
              key={template}
              template={template}
              isSelected={template === value}
              onPress={() => selectTemplate(template)}
            />
          ))}
        </View>
      ))}
    </View>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    grid: {gap: SPACING.sm},
    row: {flexDirection: 'row', gap: SPACING.sm},
    tile: {
      flex: 1,
      alignItems: 'center',
      overflow: 'hidden',
      paddingTop: SPACING.sm,
      paddingBottom: SPACING.lg,
      borderRadius: TILE_RADIUS,
    },
    name: {marginTop: -SPACING.xs, fontSize: 14, lineHeight: 18},
    outline: {
      position: 'absolute',
      inset: 0,
      borderWidth: 3,
      borderColor: colors.onSurface,
      borderRadius: TILE_RADIUS,
    },
    check: {
      position: 'absolute',
      top: 0,
      right: 0,
      padding: 7,
      borderBottomLeftRadius: RADII.control,
      backgroundColor: colors.onSurface,
    },
  });

export default TemplateGrid;
