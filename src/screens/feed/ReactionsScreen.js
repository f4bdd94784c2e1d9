import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ChipSelector from '../../components/ChipSelector';
import MissingState from '../../components/MissingState';
import OrgAppBar from '../../components/OrgAppBar';
import Screen from '../../components/Screen';
import ReactionList from './components/ReactionList';
import {useReactions} from './hooks/useReactions';

/** Who reacted to the record `route.params.recordId`. */
const ReactionsScreen = ({route}) => {
  const {t} = useTranslation();
  const {reactions, groups} = useReactions(route.params.recordId);
  const [selectedEmoji, setSelectedEmoji] = useState(null);
  // The selected emoji's last reaction may be removed while the screen is open.
  const filterEmoji = groups.some(group => group.emoji === selectedEmoji)
    ? selectedEmoji
    : null;
  const visibleReactions = reactions.filter(
    ({data}) => filterEmoji === null || data.emoji === filterEmoji,
  );

  return (
    <Screen header={<OrgAppBar title={t('feed.reactions.title')} />}>
      {reactions.length === 0 ? (
        <MissingState
          illustration="empty-feed"
          title={t('feed.reactions.missingTitle')}
          body={t('feed.reactions.missingBody')}
        />
      ) : (
        <>
          <ChipSelector
            label={t('feed.reactions.title')}
            options={[
              {
                value: null,
                label: t('feed.reactions.all', {count: reactions.length}),
              },
              ...groups.map(({emoji, count}) => ({
                value: emoji,
                label: `${emoji} ${count}`,
              })),
            ]}
            value={filterEmoji}
            onChange={setSelectedEmoji}
          />
          <ReactionList key={filterEmoji} reactions={visibleReactions} />
        </>
      )}
    </Screen>
  );
};

export default ReactionsScreen;
