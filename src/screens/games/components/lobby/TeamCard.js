import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import Button from '../../../../components/Button';
import Text from '../../../../components/Text';
import {BRAND_COLORS, RADII, SPACING} from '../../../../constants/theme';
import {MAX_LISTED_PLAYER_COUNT} from '../../../../domain/games/gameView';
import {MASCOTS} from '../../../../domain/games/mascots';
import {useIsNarrowScreen} from '../../../../hooks/useIsNarrowScreen';
import {getTeamName} from '../../../../i18n/gameFormatters';
import TeamMascot from '../TeamMascot';
import DraggablePlayerChip from './DraggablePlayerChip';
import PlayerChip, {CHIP_HEIGHT} from './PlayerChip';

/** Only the host, who passes `buildChipHandlers(userId, teamId)`, holds every name and can list more. */
const TeamCard = ({team, isWide, isDropTarget, buildChipHandlers}) => {
  const {t} = useTranslation();
  const {base} = useTheme().teamColors[MASCOTS[team.id].hue];
  const isNarrowScreen = useIsNarrowScreen();
  const [listedCount, setListedCount] = useState(MAX_LISTED_PLAYER_COUNT);
  const {memberIds, playerCount = memberIds.length} = team;
  const cellStyle = [styles.cell, isWide && styles.quarterCell];
  const moreLabel = t('games.lobby.more', {count: playerCount - listedCount});

  return (
    <View
      role="group"
      aria-label={getTeamName(team)}
      style={[styles.card, {backgroundColor: base}]}>
      <View style={styles.header}>
        <TeamMascot team={team} size={isNarrowScreen ? 34 : 46} />
        <View style={styles.titles}>
          <Text
            variant={isNarrowScreen ? 'titleSmall' : 'titleMedium'}
            color="onPrimaryFixed"
            numberOfLines={2}
            style={styles.name}>
            {getTeamName(team)}
          </Text>
          <Text variant="bodySmall" color="onPrimaryFixed">
            {t('games.playerCount', {count: playerCount})}
          </Text>
        </View>
      </View>
      <View style={styles.chips}>
        {memberIds.slice(0, listedCount).map(userId =>
          buildChipHandlers ? (
            <DraggablePlayerChip
              key={userId}
              userId={userId}
              style={cellStyle}
              {...buildChipHandlers(userId, team.id)}
            />
          ) : (
            <View key={userId} style={cellStyle}>
              <PlayerChip userId={userId} />
            </View>
          ),
        )}
        {playerCount === 0 && (
          <View style={cellStyle}>
            <View style={[styles.dashedOutline, styles.emptyChip]} />
          </View>
        )}
      </View>
      {playerCount > listedCount &&
        (buildChipHandlers ? (
          <Button
            isCompact
            variant="navy"
            label={moreLabel}
            onPress={() => setListedCount(listedCount * 2)}
          />
        ) : (
          <Text variant="labelMedium" color="onPrimaryFixed" isCentered>
            {moreLabel}
          </Text>
        ))}
      {isDropTarget && (
        <View style={[styles.dashedOutline, styles.dropTarget]} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.hero,
  },
  header: {flexDirection: 'row', alignItems: 'center', gap: 6, padding: 2},
  titles: {flex: 1},
  name: {textAlign: 'left'},
  chips: {flexDirection: 'row', flexWrap: 'wrap', zIndex: 1},
  // A long name widens its cell instead of being truncated.
  cell: {minWidth: '50%', maxWidth: '100%', padding: SPACING.xs},
  quarterCell: {minWidth: '25%'},
  dashedOutline: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: BRAND_COLORS.navy,
  },
  emptyChip: {height: CHIP_HEIGHT, borderRadius: CHIP_HEIGHT / 2, opacity: 0.4},
  dropTarget: {position: 'absolute', inset: 3, borderRadius: RADII.hero - 3},
});

export default TeamCard;
