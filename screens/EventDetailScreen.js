import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash-2';
import AttachmentGallery from '../components/attachments/AttachmentGallery';
import DeletePrompt from '../components/event/DeletePrompt';
import EventSummary from '../components/event/EventSummary';
import Banner from '../components/ui/Banner';
import Button from '../components/ui/Button';
import ButtonRow from '../components/ui/ButtonRow';
import EmptyState from '../components/ui/EmptyState';
import Screen from '../components/ui/Screen';
import ScreenHeader from '../components/ui/ScreenHeader';
import ScrollBody from '../components/ui/ScrollBody';
import SectionTitle from '../components/ui/SectionTitle';
import { useAsyncAction } from '../components/ui/useAsyncAction';
import { useSheet } from '../components/ui/useSheet';
import { useCalendarStore, useToday } from '../context/AppContext';
import { findOccurrence } from '../util/core/occurrences';
import { describeWriteError } from '../util/core/storageErrors';

function EventDetailScreen({ route: { params } }) {
  const { eventId, originalStart } = params;
  const navigation = useNavigation();
  const { zone } = useToday();
  const event = useCalendarStore((state) => state.findEvent(eventId));
  const deleteEvent = useCalendarStore((state) => state.deleteEvent);
  const { runAction, error, clearError } = useAsyncAction();
  const deleteSheet = useSheet();
  const occurrence = event && findOccurrence(event, originalStart, zone);

  const handleDelete = (scope) =>
    runAction(async () => {
      await deleteEvent(eventId, { originalStart, scope });
      navigation.goBack();
    });

  if (!occurrence) {
    return (
      <Screen>
        <ScreenHeader title="Event" onBack={navigation.goBack} />
        <EmptyState icon={CalendarX} title="This event was deleted." />
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Event"
        onBack={navigation.goBack}
        actionLabel="Edit"
        onAction={() => navigation.navigate('EditEvent', params)}
      />
      <Banner message={describeWriteError(error)} onDismiss={clearError} />
      <ScrollBody>
        <EventSummary event={event} occurrence={occurrence} />
        {event.attachments.length > 0 && <SectionTitle>Attachments</SectionTitle>}
        <AttachmentGallery attachments={event.attachments} />
        <ButtonRow>
          <Button
            icon={Copy}
            label="Duplicate"
            onPress={() => navigation.navigate('DuplicateEvent', params)}
          />
          <Button icon={Trash} label="Delete" tone="danger" onPress={() => deleteSheet.open()} />
        </ButtonRow>
      </ScrollBody>
      {deleteSheet.isMounted && (
        <DeletePrompt sheet={deleteSheet} occurrence={occurrence} onSelect={handleDelete} />
      )}
    </Screen>
  );
}

export default EventDetailScreen;
