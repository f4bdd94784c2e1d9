import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import AppBar from '../../components/AppBar';
import Button from '../../components/Button';
import IconLabel from '../../components/IconLabel';
import MemberAvatar from '../../components/MemberAvatar';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import {MAX_POST_LENGTH, MAX_POST_MEDIA_COUNT} from '../../constants/limits';
import {SPACING, TYPOGRAPHY} from '../../constants/theme';
import {postSchema} from '../../domain/records/feed';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDraft} from '../../hooks/useDraft';
import {useMediaPicker} from '../../hooks/useMediaPicker';
import {useMember} from '../../hooks/useMembers';
import {useOrg, useSnapshot} from '../../hooks/useOrg';
import AttachmentStrip from './components/AttachmentStrip';

const EMPTY_DRAFT = {body: '', media: []};

const ComposerScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const org = useOrg();
  const orgName = useSnapshot(snapshot => snapshot.name);
  const author = useMember(org.userId);
  const pickMedia = useMediaPicker();
  const [draft, setDraft] = useDraft('post', EMPTY_DRAFT);
  const post = {...draft, kind: draft.media.length > 0 ? 'media' : 'text'};
  const remainingMediaCount = MAX_POST_MEDIA_COUNT - draft.media.length;

  const [addMedia, isPreparing] = useAsyncAction(async source => {
    for (const asset of await pickMedia({source, limit: remainingMediaCount})) {
      const item = await org.media.preparePhoto(asset.uri);
      setDraft(current => ({...current, media: [...current.media, item]}));
    }
  });

  const [removeMedia] = useAsyncAction(item => {
    setDraft(current => ({
      ...current,
      media: current.media.filter(other => other !== item),
    }));
    return org.media.discardMedia([item]);
  });

  const [submitPost, isSubmitting] = useAsyncAction(async () => {
    await org.records.saveRecord({type: 'post', data: post});
    setDraft(undefined);
    navigation.goBack();
  });

  const canAddMedia = remainingMediaCount > 0 && !isPreparing;

  return (
    <Screen
      isScrollable
      header={
        <AppBar isModal title={t('feed.composer.title')}>
          <Button
            isCompact
            label={t('feed.composer.submit')}
            isDisabled={isPreparing || !postSchema.safeParse(post).success}
            isLoading={isSubmitting}
            onPress={submitPost}
            style={styles.submitButton}
          />
        </AppBar>
      }
      footer={
        <>
          <View style={styles.row}>
            <Text
              variant="bodySmall"
              color="onSurfaceVariant"
              style={styles.fill}>
              {draft.media.length > 0 &&
                t('feed.composer.mediaCount', {
                  count: draft.media.length,
                  limit: MAX_POST_MEDIA_COUNT,
                })}
            </Text>
            <Text
              variant="bodySmall"
              color={
                draft.body.length > MAX_POST_LENGTH
                  ? 'error'
                  : 'onSurfaceVariant'
              }>
              {t('feed.composer.length', {
                length: draft.body.length,
                limit: MAX_POST_LENGTH,
              })}
            </Text>
          </View>
          <View style={styles.row}>
            <Button
              isCompact
              variant="secondary"
              icon="image-multiple-outline"
              label={t('feed.composer.library')}
              isDisabled={!canAddMedia}
              onPress={() => addMedia('library')}
            />
            <Button
              isCompact
              variant="secondary"
              icon="camera-outline"
              label={t('feed.composer.camera')}
              isDisabled={!canAddMedia}
              onPress={() => addMedia('camera')}
            />
          </View>
        </>
      }>
      <View style={styles.row}>
        <MemberAvatar userId={org.userId} />
        <View style={styles.fill}>
          <Text variant="titleSmall">{author.name}</Text>
          <IconLabel
            icon="lock-outline"
            label={t('feed.composer.audience', {name: orgName})}
          />
        </View>
      </View>
      <TextInput
        autoFocus
        multiline
        aria-label={t('feed.composer.body')}
        placeholder={t('feed.composer.placeholder')}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primaryFixed}
        value={draft.body}
        onChangeText={body => setDraft(current => ({...current, body}))}
        style={[styles.input, {color: colors.onSurface}]}
      />
      <AttachmentStrip
        items={draft.media}
        isPreparing={isPreparing}
        onRemove={removeMedia}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  fill: {flex: 1},
  submitButton: {minWidth: 82},
  input: {
    ...TYPOGRAPHY.bodyLarge,
    flexGrow: 1,
    minHeight: 100,
    padding: 0,
    textAlignVertical: 'top',
  },
});

export default ComposerScreen;
