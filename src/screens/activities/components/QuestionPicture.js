import {Image} from 'expo-image';
import {useTranslation} from 'react-i18next';
import {getGameAsset} from '../../../assets/games';
import MediaImage from '../../../components/MediaImage';

export const hasPicture = ({media, assetId}) =>
  Boolean(media) || getGameAsset(assetId)?.kind === 'image';

/** A question's photo or pack picture, if it has one. `style` must give it a size. */
const QuestionPicture = ({question, style}) => {
  const {t} = useTranslation();
  const label = t('activities.picture');
  if (!hasPicture(question)) {
    return null;
  }
  return question.media ? (
    <MediaImage item={question.media} label={label} style={style} />
  ) : (
    <Image
      accessible
      accessibilityLabel={label}
      source={getGameAsset(question.assetId).source}
      recyclingKey={question.assetId}
      style={style}
    />
  );
};

export default QuestionPicture;
