import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconButton from '../../../components/IconButton';
import IconLabel from '../../../components/IconLabel';
import Touchable from '../../../components/Touchable';
import {MIN_TOUCH_SIZE, SPACING} from '../../../constants/theme';
import {useConversationMenu} from '../hooks/useConversationMenu';
import ConversationAppBar from './ConversationAppBar';
import ConversationAvatar from './ConversationAvatar';
import ConversationTitle from './ConversationTitle';

// As for the titles of `AppBar`.
const MAX_FONT_SCALE = 1.4;

const ConversationHeader = ({conversation, onReport}) => {
  const {team, peerId, title, isMuted} = conversation;
  const {t} = useTranslation();
  const {openMenu, openDetails} = useConversationMenu(conversation, onReport);

  const identity = (
    <Touchable
      feedback="opacity"
      accessibilityHint={t(team ? 'chat.menu.members' : 'chat.menu.profile')}
      onPress={openDetails}
      style={styles.identity}>
      <ConversationAvatar team={team} peerId={peerId} size={40} />
      <View style={styles.titles}>
        <ConversationTitle
          role="heading"
          variant="titleMedium"
          title={title}
          isMuted={isMuted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        />
        <IconLabel
          icon="lock-outline"
          label={
            team
              ? t('common.memberCount', {count: team.memberIds.length})
              : t('chat.directSubtitle')
          }
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        />
      </View>
    </Touchable>
  );

  return (
    <ConversationAppBar leading={identity}>
      <IconButton
        icon="dots-horizontal"
        label={t('common.moreOptions')}
        onPress={openMenu}
        style={styles.menuButton}
      />
    </ConversationAppBar>
  );
};

const styles = StyleSheet.create({
  identity: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  titles: {flexShrink: 1},
  menuButton: {marginRight: -10},
});

export default ConversationHeader;
