import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import FoldedCorner from '../../../components/FoldedCorner';
import Tag from '../../../components/Tag';
import Text from '../../../components/Text';
import {RADII, SPACING} from '../../../constants/theme';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useIsNarrowScreen} from '../../../hooks/useIsNarrowScreen';
import {formatRound} from '../../../i18n/gameFormatters';
import {getTemplateColor} from '../templateArtwork';
import TemplateIcon from './TemplateIcon';

const MAX_HEADLINE_LENGTH = 24;
const CORNER_SIZE = 40;

/** `activity` is the data of an `activity` record. `status` describes its running game. */
const ActivityHero = ({activity, status}) => {
  const {template, title} = activity;
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const backgroundColor = getTemplateColor(useTheme(), template);
  const headlineVariant = isNarrowScreen ? 'titleLarge' : 'headlineSmall';

  return (
    <View style={[styles.hero, {backgroundColor}]}>
      {!isLargeText && (
        <View style={styles.icon}>
          <TemplateIcon template={template} size={isNarrowScreen ? 60 : 88} />
        </View>
      )}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={
            title.length > MAX_HEADLINE_LENGTH ? 'titleMedium' : headlineVariant
          }
          color="onPrimaryFixed"
          maxFontSizeMultiplier={1.6}
          style={styles.title}>
          {title.trim() || t(`activities.templates.${template}.name`)}
        </Text>
        <Text variant="labelMedium" color="onPrimaryFixed">
          {formatRound(activity)}
        </Text>
        {status && (
          <Tag
            tone="overlay"
            icon="broadcast"
            label={status}
            style={styles.status}
          />
        )}
      </View>
      <FoldedCorner size={CORNER_SIZE} />
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.hero,
  },
  icon: {marginLeft: -SPACING.sm},
  titles: {flex: 1, gap: SPACING.xs},
  title: {marginRight: CORNER_SIZE - SPACING.md, textAlign: 'left'},
  status: {alignSelf: 'flex-start', marginTop: 2},
});

export default ActivityHero;
