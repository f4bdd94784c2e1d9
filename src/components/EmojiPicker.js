import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import chunk from 'lodash/chunk';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
// Inside a bottom sheet, only these scroll views receive horizontal drags on Android.
import {FlatList, ScrollView} from 'react-native-gesture-handler';
import {MIN_TOUCH_SIZE, SPACING} from '../constants/theme';
import {listGroupEmoji, searchEmoji} from '../domain/emoji';
import EmojiButton from './EmojiButton';
import IconButton from './IconButton';
import SearchField from './SearchField';
import Text from './Text';

const ROW_COUNT = 5;
const ICON_BY_GROUP = {
  smileys_emotion: 'emoticon-happy-outline',
  people_body: 'hand-wave-outline',
  animals_nature: 'paw-outline',
  food_drink: 'food-apple-outline',
  activities: 'basketball',
  travel_places: 'airplane',
  objects: 'lightbulb-outline',
  symbols: 'shape-outline',
  flags: 'flag-outline',
};

/** Every emoji, by group or by name. It must be inside a `Sheet`. */
const EmojiPicker = ({selectedEmoji, onSelect}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState('smileys_emotion');
  const columns = useMemo(
    () => chunk(query ? searchEmoji(query) : listGroupEmoji(group), ROW_COUNT),
    [group, query],
  );
  const selectedGroup = query ? null : group;

  const selectGroup = slug => {
    setQuery('');
    setGroup(slug);
  };

  const renderColumn = ({item: entries}) => (
    <View>
      {entries.map(({emoji}) => (
        <EmojiButton
          key={emoji}
          emoji={emoji}
          isSelected={emoji === selectedEmoji}
          onSelect={onSelect}
        />
      ))}
    </View>
  );

  return (
    <>
      <SearchField
        InputComponent={BottomSheetTextInput}
        placeholder={t('feed.emoji.search')}
        value={query}
        onChangeText={setQuery}
      />
      <View style={styles.grid}>
        {columns.length === 0 ? (
          <Text color="onSurfaceVariant" isCentered style={styles.noResults}>
            {t('feed.emoji.noResults')}
          </Text>
        ) : (
          <FlatList
            key={query || group}
            horizontal
            data={columns}
            keyExtractor={entries => entries[0].emoji}
            keyboardShouldPersistTaps="handled"
            renderItem={renderColumn}
            showsHorizontalScrollIndicator={false}
            windowSize={3}
            contentContainerStyle={styles.scrollContent}
          />
        )}
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.groups}
        contentContainerStyle={styles.scrollContent}>
        {Object.entries(ICON_BY_GROUP).map(([slug, icon]) => (
          <IconButton
            key={slug}
            role="radio"
            aria-checked={slug === selectedGroup}
            icon={icon}
            color="onSurfaceVariant"
            tone={slug === selectedGroup ? 'primary' : undefined}
            label={t(`feed.emoji.groups.${slug}`)}
            onPress={() => selectGroup(slug)}
          />
        ))}
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  grid: {
    height: ROW_COUNT * MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginHorizontal: -SPACING.xl,
  },
  noResults: {paddingHorizontal: SPACING.xl},
  groups: {marginHorizontal: -SPACING.xl},
  scrollContent: {paddingHorizontal: SPACING.lg},
});

export default EmojiPicker;
