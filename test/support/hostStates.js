import {createHostState} from '../../src/domain/games/hostState';
import {updatePlayers} from '../../src/domain/games/teamAssignment';
import {buildQuestion} from './games';

/** The host is player 0. */
export const getUserId = playerIndex =>
  `00000000-0000-4000-8000-${String(playerIndex).padStart(12, '0')}`;

export const buildPlayer = (playerIndex, hasLeft = false) => ({
  userId: getUserId(playerIndex),
  playerIndex,
  hasLeft,
});

/** Players with an even index are foxes, and the others are owls. */
export const buildLobbyState = (playerCount, overrides) =>
  updatePlayers(
    createHostState({
      game: {
        id: 'game',
        eventId: 'event',
        activityId: 'activity',
        hostId: getUserId(0),
      },
      activity: {title: 'Trivia Quiz', template: 'trivia'},
      questions: [buildQuestion(), buildQuestion(), buildQuestion()],
      ...overrides,
    }),
    Array.from({length: playerCount}, (_, index) => buildPlayer(index)),
  );
