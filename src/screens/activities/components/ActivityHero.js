import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import FoldedCorner from '../../../components/FoldedCorner';
import Text from '../../../components/Text';
import {RADII, SPACING} from '../../../constants/theme';
import {getTemplateColors} from '../templateArtwork';
import TemplateIcon from './TemplateIcon';

const MAX_HEADLINE_LENGTH = 24;
const CORNER_SIZE = 40;

/** `activity` is the data of an `activity` record. */
const ActivityHero = ({activity}) => {
  const {template, title, questionCount, timeLimitSec} = activity;
  const {t} = useTranslation();
  const {background, foreground} = getTemplateColors(useTheme(), template);
  const size = t(
    template === 'baby_photo'
      ? 'activities.maxPhotoCount'
      : 'activities.questionCount',
    {count: questionCount},
  );

  return (
    <View style={[styles.hero, {backgroundColor: background}]}>
      <TemplateIcon template={template} size={88} />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={
            title.length > MAX_HEADLINE_LENGTH ? 'titleMedium' : 'headlineSmall'
          }
          color={foreground}>
          {title.trim() || t(`activities.templates.${template}.name`)}
        </Text>
        <Text variant="labelMedium" color={foreground}>
          {timeLimitSec && questionCount > 0
            ? t('activities.summary', {size, timeLimitSec})
            : size}
        </Text>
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
    paddingVertical: SPACING.lg,
    paddingLeft: SPACING.sm,
    paddingRight: CORNER_SIZE,
    borderRadius: RADII.hero,
  },
  titles: {flex: 1, gap: SPACING.xs},
});

export default ActivityHero;
