import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Avatar from '../../../components/Avatar';
import Chip from '../../../components/Chip';
import IconButton from '../../../components/IconButton';
import Skeleton, {SkeletonBlock} from '../../../components/Skeleton';
import {SPACING} from '../../../constants/theme';

export const AVATAR_FIELD_SIZE = 120;

/** `onPick(source)` receives `library` or `camera`. */
const AvatarField = ({userId, name, photo, isPreparing, onPick, onRemove}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.field}>
      {isPreparing ? (
        <Skeleton>
          <SkeletonBlock width={AVATAR_FIELD_SIZE} height={AVATAR_FIELD_SIZE} />
        </Skeleton>
      ) : (
        <View>
          <Avatar
            userId={userId}
            name={name}
            photo={photo}
            size={AVATAR_FIELD_SIZE}
          />
          {photo && (
            <IconButton
              tone="inverse"
              icon="close"
              size={32}
              label={t('profile.edit.removePhoto')}
              onPress={onRemove}
              style={styles.removeButton}
            />
          )}
        </View>
      )}
      <View style={styles.sources}>
        <Chip
          icon="image-outline"
          label={t('profile.edit.choosePhoto')}
          onPress={() => onPick('library')}
        />
        <Chip
          icon="camera-outline"
          label={t('profile.edit.takePhoto')}
          onPress={() => onPick('camera')}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: {alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.sm},
  removeButton: {position: 'absolute', top: 0, right: 0},
  sources: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});

export default AvatarField;
