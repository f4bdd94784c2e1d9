import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import IconCircle from '../../components/IconCircle';
import ListRow from '../../components/ListRow';
import PageTitle from '../../components/PageTitle';
import Screen from '../../components/Screen';
import {RADII, SPACING} from '../../constants/theme';
import {useCanWrite} from '../../hooks/useOrg';
import {useRecordQuery} from '../../hooks/useRecordQuery';
import {useThemedStyles} from '../../hooks/useThemedStyles';
import {RECENT_RESULTS_QUERY} from '../../stores/activities/activityStore';
import UpgradePrompt from '../billing/components/UpgradePrompt';
import EventUnavailable from '../events/components/EventUnavailable';
import {useEvent} from '../events/hooks/useEvent';
import BuilderHeader from './components/BuilderHeader';
import TemplateGrid from './components/TemplateGrid';
import {useEventActivities} from './hooks/useEventActivities';

const ActivityBuilderScreen = ({navigation, route}) => {
  const {eventId} = route.params;
  const {t} = useTranslation();
  const styles = useThemedStyles(createStyles);
  const canWrite = useCanWrite();
  const eventQuery = useEvent(eventId);
  const isAtLimit = useEventActivities(eventId).quota.isExhausted;
  const [selectedTemplate, setSelectedTemplate] = useState('trivia');
  // Loaded now, so that the next screen can draw its round without waiting.
  useRecordQuery(RECENT_RESULTS_QUERY);

  const openEditor = template =>
    navigation.navigate('ActivityEditor', {eventId, template});

  if (!eventQuery.event) {
    return <EventUnavailable query={eventQuery} />;
  }
  return (
    <Screen
      isScrollable
      header={<BuilderHeader isModal stepNumber={1} />}
      footer={
        isAtLimit ? (
          <UpgradePrompt limit="activities" />
        ) : (
          <Button
            label={t('activities.picker.continue', {
              name: t(`activities.templates.${selectedTemplate}.name`),
            })}
            isDisabled={!canWrite}
            onPress={() => openEditor(selectedTemplate)}
          />
        )
      }>
      <PageTitle
        title={t('activities.picker.title')}
        subtitle={t('activities.picker.subtitle')}
      />
      <TemplateGrid value={selectedTemplate} onChange={setSelectedTemplate} />
      {canWrite && !isAtLimit && (
        <ListRow
          leading={
            <IconCircle icon="pencil-plus-outline" tone="primary" size={44} />
          }
          title={t('activities.picker.customTitle')}
          subtitle={t('activities.picker.customBody')}
          onPress={() => openEditor('custom')}
          style={styles.custom}
        />
      )}
    </Screen>
  );
};

const createStyles = ({colors}) =>
  StyleSheet.create({
    custom: {
      minHeight: 68,
      marginTop: -SPACING.xs,
      paddingLeft: SPACING.md,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.outline,
      borderRadius: RADII.card,
    },
  });

export default ActivityBuilderScreen;
