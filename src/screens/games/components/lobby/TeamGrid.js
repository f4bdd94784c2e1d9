import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../../../constants/theme';
import {useAdapters} from '../../../../hooks/useClient';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {useMemberNames} from '../../../../hooks/useMembers';
import {useOverlays} from '../../../../hooks/useOverlays';
import {getTeamName} from '../../../../i18n/gameFormatters';
import TeamMascot from '../TeamMascot';
import TeamCard from './TeamCard';

/** The longest team name that fits one line of a half-width card. */
const MAX_NAME_LENGTH = 9;

const containsPoint = ({left, top, width, height}, {absoluteX, absoluteY}) =>
  absoluteX >= left &&
  absoluteX <= left + width &&
  absoluteY >= top &&
  absoluteY <= top + height;

/** With `onMovePlayer(userId, teamId)`, a name can be dragged to another team, or tapped to choose one. */
const TeamGrid = ({teams, onMovePlayer}) => {
  const {t} = useTranslation();
  const {haptics} = useAdapters();
  const {showActionSheet} = useOverlays();
  const getMemberName = useMemberNames();
  const isWide =
    useIsLargeText() || teams.some(team => team.name?.length > MAX_NAME_LENGTH);
  const cardsRef = useRef({});
  const boundsRef = useRef({});
  const [sourceTeamId, setSourceTeamId] = useState();
  const [targetTeamId, setTargetTeamId] = useState();

  const findTeamId = point =>
    teams.find(
      ({id}) =>
        boundsRef.current[id] && containsPoint(boundsRef.current[id], point),
    )?.id;

  const buildChipHandlers = (userId, teamId) => ({
    onDragStart: () => {
      haptics.playFeedback('light');
      setSourceTeamId(teamId);
      teams.forEach(({id}) =>
        cardsRef.current[id].measure((x, y, width, height, left, top) => {
          boundsRef.current[id] = {left, top, width, height};
        }),
      );
    },
    onDragMove: point => setTargetTeamId(findTeamId(point)),
    onDragEnd: point => {
      haptics.playFeedback('light');
      setSourceTeamId(undefined);
      setTargetTeamId(undefined);
      onMovePlayer(userId, (point && findTeamId(point)) ?? teamId);
    },
    onPress: () =>
      showActionSheet({
        title: t('games.lobby.move', {name: getMemberName(userId)}),
        actions: teams.map(team => ({
          leading: <TeamMascot team={team} size={34} />,
          label: getTeamName(team),
          isSelected: team.id === teamId,
          onPress: () => onMovePlayer(userId, team.id),
        })),
      }),
  });

  return (
    <View style={styles.grid}>
      {teams.map(team => (
        <View
          key={team.id}
          ref={card => {
            cardsRef.current[team.id] = card;
          }}
          collapsable={false}
          style={[
            styles.cell,
            isWide && styles.wideCell,
            team.id === sourceTeamId && styles.raisedCell,
          ]}>
          <TeamCard
            team={team}
            isWide={isWide}
            isDropTarget={team.id === targetTeamId && team.id !== sourceTeamId}
            buildChipHandlers={onMovePlayer && buildChipHandlers}
          />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: -SPACING.xs,
    zIndex: 1,
  },
  cell: {width: '50%', padding: SPACING.xs},
  wideCell: {width: '100%'},
  raisedCell: {zIndex: 1},
});

export default TeamGrid;
