import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getGameAsset} from '../../../assets/games';
import Button from '../../../components/Button';
import {BRAND_COLORS, RADII, SPACING} from '../../../constants/theme';
import {useAudioClip} from '../../../hooks/useAudioClip';
import SongDisc from '../../games/components/question/SongDisc';
import QuestionVisual from './QuestionVisual';

const PREVIEW_HEIGHT = 160;
const DISC_SIZE = 128;

const ClipPreview = ({source}) => (
  <SongDisc clip={useAudioClip(source)} size={DISC_SIZE} />
);

/** The question's picture or audio clip, on the game's background. */
const QuestionMediaField = ({media, assetId, isBusy, onChoose, onRemove}) => {
  const {t} = useTranslation();
  const asset = getGameAsset(assetId);

  return (
    <View style={styles.preview}>
      {asset?.kind === 'audio' ? (
        <ClipPreview source={asset.source} />
      ) : (
        <QuestionVisual
          question={{media, assetId}}
          maxHeight={PREVIEW_HEIGHT}
        />
      )}
      <View style={styles.actions}>
        <Button
          isCompact
          variant="white"
          icon="image-outline"
          label={t('activities.question.replaceMedia')}
          isLoading={isBusy}
          onPress={onChoose}
        />
        <Button
          isCompact
          variant="navy"
          icon="close"
          label={t('activities.photo.remove')}
          onPress={onRemove}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  preview: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.hero,
    backgroundColor: BRAND_COLORS.violet,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});

export default QuestionMediaField;
