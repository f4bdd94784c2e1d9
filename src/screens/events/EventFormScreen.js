import isEqual from 'lodash/isEqual';
import sample from 'lodash/sample';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import OrgAppBar from '../../components/OrgAppBar';
import Screen from '../../components/Screen';
import TextField from '../../components/TextField';
import {SPACING} from '../../constants/theme';
import {COVER_NAMES, getCoverName} from '../../domain/events/covers';
import {selectDetails} from '../../domain/events/details';
import {consumesEventQuota} from '../../domain/events/quota';
import {createDefaultPeriod, hasEventEnded} from '../../domain/events/schedule';
import {
  MAX_EVENT_DESCRIPTION_LENGTH,
  MAX_EVENT_LOCATION_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
  eventSchema,
} from '../../domain/records/events';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useCanWrite, useOrg} from '../../hooks/useOrg';
import {useServerTime} from '../../hooks/useServerTime';
import UpgradePrompt from '../billing/components/UpgradePrompt';
import CoverPicker from './components/CoverPicker';
import PeriodFields from './components/PeriodFields';
import {useEventQuota} from './hooks/useEventQuota';

const EMPTY_TEXT_FIELDS = {title: '', location: '', description: ''};

const buildInitialDetails = (event, nowMs) =>
  event
    ? {...selectDetails(event.data), coverName: getCoverName(event)}
    : {
        ...EMPTY_TEXT_FIELDS,
        ...createDefaultPeriod(nowMs),
        coverName: sample(COVER_NAMES),
      };

const listInvalidFields = details =>
  eventSchema.safeParse(details).error?.issues.map(issue => issue.path[0]) ??
  [];

/** Edits the event that `route.params.eventId` names, or creates one. */
const EventFormScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {events, records} = useOrg();
  const canWrite = useCanWrite();
  const nowMs = useServerTime();
  const quota = useEventQuota(nowMs);
  const titleInputRef = useRef(null);
  const [baseEvent] = useState(() => records.getRecord(route.params?.eventId));
  const [initialDetails] = useState(() =>
    buildInitialDetails(baseEvent, nowMs),
  );
  const [details, setDetails] = useState(initialDetails);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const hasChanges = !isEqual(initialDetails, details);
  const markSaved = useDiscardGuard(hasChanges);

  const invalidFields = listInvalidFields(details);
  const exceedsQuota =
    quota.isExhausted &&
    consumesEventQuota(
      baseEvent?.data,
      {...baseEvent?.data, ...details},
      nowMs,
    );
  const updateDetails = changes =>
    setDetails(current => ({...current, ...changes}));

  const saveEvent = async () => {
    if (!baseEvent) {
      const eventId = await events.createEvent(details);
      markSaved();
      navigation.replace('EventDetail', {eventId});
      return;
    }
    if (hasChanges || baseEvent.syncState === 'failed') {
      await events.updateDetails(baseEvent, details);
    }
    markSaved();
    navigation.goBack();
  };

  const [submitForm, isSubmitting] = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (invalidFields.length === 0) {
      await saveEvent();
      setIsSaved(true);
    } else if (invalidFields.includes('title')) {
      titleInputRef.current.focus();
    }
  });

  // The event being saved counts toward the quota while this screen is still visible.
  const isBusy = isSubmitting || isSaved;

  return (
    <Screen
      isScrollable
      header={
        <OrgAppBar
          isModal
          title={t(
            baseEvent ? 'events.form.editTitle' : 'events.form.createTitle',
          )}
        />
      }
      footer={
        exceedsQuota && !isBusy ? (
          <UpgradePrompt limit="events" />
        ) : (
          <Button
            label={t(baseEvent ? 'events.form.save' : 'events.form.create')}
            isDisabled={!canWrite}
            isLoading={isBusy}
            onPress={submitForm}
          />
        )
      }
      contentStyle={styles.content}>
      <CoverPicker
        value={details.coverName}
        onChange={coverName => updateDetails({coverName})}
      />
      <TextField
        ref={titleInputRef}
        autoFocus={!baseEvent}
        label={t('events.form.title')}
        placeholder={t('events.form.titlePlaceholder')}
        maxLength={MAX_EVENT_TITLE_LENGTH}
        returnKeyType="done"
        value={details.title}
        error={
          hasSubmitted &&
          invalidFields.includes('title') &&
          t('events.form.titleRequired')
        }
        onChangeText={title => updateDetails({title})}
      />
      <PeriodFields
        period={details}
        error={
          invalidFields.includes('endsAt') && t('events.form.endBeforeStart')
        }
        onChange={updateDetails}
      />
      {hasEventEnded(details, nowMs) && !invalidFields.includes('endsAt') && (
        <Notice body={t('events.form.inPast')} />
      )}
      <TextField
        label={t('events.form.location')}
        placeholder={t('events.form.locationPlaceholder')}
        leading={<Icon name="map-marker-outline" size={20} color="primary" />}
        maxLength={MAX_EVENT_LOCATION_LENGTH}
        returnKeyType="done"
        value={details.location}
        onChangeText={location => updateDetails({location})}
      />
      <TextField
        multiline
        label={t('events.form.description')}
        placeholder={t('events.form.descriptionPlaceholder')}
        maxLength={MAX_EVENT_DESCRIPTION_LENGTH}
        value={details.description}
        onChangeText={description => updateDetails({description})}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({content: {paddingTop: SPACING.sm}});

export default EventFormScreen;
