import sortBy from 'lodash/sortBy';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Button from '../../../components/Button';
import Text from '../../../components/Text';
import {GUTTER, SPACING} from '../../../constants/theme';
import {useIsOffline} from '../../../hooks/useClient';
import {useCanWrite, useOrg} from '../../../hooks/useOrg';
import {useRecordQuery} from '../../../hooks/useRecordQuery';
import {useThemedStyles} from '../../../hooks/useThemedStyles';
import TemplateIcon from '../../activities/components/TemplateIcon';
import {MAX_FIXED_FONT_SCALE} from '../fontScale';
import {useGameEntry} from '../hooks/useGameEntry';
import {useRunningGames} from '../hooks/useLiveGame';

// Any further game is joined from its activity.
const MAX_BANNER_COUNT = 2;
const LINE_PROPS = {
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
};

const BannerRow = ({game}) => {
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const {action, status, openGame} = useGameEntry(game.activityId);
  const [activity] = useRecordQuery({
    type: 'activity',
    id: game.activityId,
    includeChildren: false,
  }).records;

  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <TemplateIcon template={activity?.data.template} size={40} />
      <View style={styles.titles}>
        <Text variant="titleSmall" color="onGame" {...LINE_PROPS}>
          {activity?.data.title ?? t('games.banner.untitled')}
        </Text>
        <Text variant="bodySmall" color="onGameVariant" {...LINE_PROPS}>
          {status}
        </Text>
      </View>
      <Button
        isCompact
        icon="play"
        label={t(`games.banner.${action}`)}
        onPress={openGame}
      />
    </View>
  );
};

/** Invites the member to the newest running games. Their own game is always among them. */
const JoinGameBanner = () => {
  const {userId} = useOrg();
  const games = useRunningGames();
  const isOffline = useIsOffline();
  const canPlay = useCanWrite() && !isOffline;
  return (
    canPlay &&
    sortBy(games, game => game.hostId === userId)
      .slice(-MAX_BANNER_COUNT)
      .map(game => <BannerRow key={game.id} game={game} />)
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: GUTTER,
      paddingVertical: 10,
      backgroundColor: colors.gameBackground,
    },
    titles: {flex: 1},
  });

export default JoinGameBanner;
