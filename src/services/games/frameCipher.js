import {z} from 'zod';
import {AppError} from '../../domain/appError';
import {gameViewSchema} from '../../domain/games/gameView';
import {decryptEnvelope, encryptEnvelope} from '../crypto/envelope';

const answerSchema = z.object({text: z.string()});

// The envelope authenticates these fields, so a frame cannot be replayed in another game, step or name.
const buildViewBinding = ({id, hostId, phase, questionIndex}) => ({
  id,
  type: `game.state.${phase}`,
  parentId: questionIndex,
  authorId: hostId,
});

const buildAnswerBinding = ({gameId, questionIndex, userId}) => ({
  id: gameId,
  type: 'game.answer',
  parentId: questionIndex,
  authorId: userId,
});

/** Converts between the plaintext of game frames and `{keyId, envelope}`, under the organisation key. */
export const createFrameCipher = ({keyring, orgId}) => {
  const encryptData = async (binding, data) => {
    const {keyId, aesKey} = await keyring.getCurrentKey(orgId);
    const envelope = await encryptEnvelope(aesKey, orgId, {...binding, data});
    return {keyId, envelope};
  };

  const decryptData = async (binding, {keyId, envelope}) => {
    const key = await keyring.getKey(keyId);
    if (key?.scopeId !== orgId) {
      throw new AppError(
        'key_unavailable',
        `keyId ${keyId} is not a granted key of orgId ${orgId}`,
      );
    }
    return decryptEnvelope(key.aesKey, orgId, {...binding, envelope});
  };

  return {
    encryptView: (game, view) => encryptData(buildViewBinding(game), view),
    decryptView: async frame =>
      gameViewSchema.parse(
        await decryptData(buildViewBinding(frame.game), frame),
      ),
    encryptAnswer: (routing, text) =>
      encryptData(buildAnswerBinding(routing), {text}),
    decryptAnswer: async frame =>
      answerSchema.parse(await decryptData(buildAnswerBinding(frame), frame))
        .text,
  };
};
