import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AttachmentEditor from '../components/attachments/AttachmentEditor';
import { useAttachmentImport } from '../components/attachments/useAttachmentImport';
import ColorChips from '../components/event/ColorChips';
import DetailFields from '../components/event/DetailFields';
import DiscardGuard from '../components/event/DiscardGuard';
import SaveScopePrompt from '../components/event/SaveScopePrompt';
import ScheduleFields from '../components/event/ScheduleFields';
import { useDraftSave } from '../components/event/useDraftSave';
import { useEventDraft } from '../components/event/useEventDraft';
import Banner from '../components/ui/Banner';
import Card from '../components/ui/Card';
import Deferred from '../components/ui/Deferred';
import Screen from '../components/ui/Screen';
import ScreenHeader from '../components/ui/ScreenHeader';
import ScrollBody from '../components/ui/ScrollBody';
import TextField from '../components/ui/TextField';
import { useSheet } from '../components/ui/useSheet';
import { useViewStore } from '../context/AppContext';
import { TYPE } from '../context/tokens';
import { getRuleContext, setDraftRule } from '../util/core/eventDraft';
import { needsScope } from '../util/core/scopeWording';
import { describeWriteError } from '../util/core/storageErrors';

function EventEditorScreen({ route }) {
  const navigation = useNavigation();
  const setRuleRequest = useViewStore((state) => state.setRuleRequest);
  const scopeSheet = useSheet();
  const { draft, changes, errors, scrollRef, setDraft, setField, getInputProps, submitDraft } =
    useEventDraft({ ...route.params, isDuplicate: route.name === 'DuplicateEvent' });
  const { source, attachments } = draft;
  const hasChanges = Object.keys(changes).length > 0;

  const importState = useAttachmentImport({
    existingCount: attachments.length,
    onImported: (added) =>
      setDraft((current) => ({ ...current, attachments: [...current.attachments, ...added] })),
  });
  const isImporting = Boolean(importState.progress);
  const { saveDraft, isSavedRef, error, clearError } = useDraftSave({
    draft,
    changes,
    onSaved: (target) => (source ? navigation.popTo('EventDetail', target) : navigation.popToTop()),
  });

  function handleSave() {
    if (source && !hasChanges) return navigation.goBack();
    if (!submitDraft()) return;
    if (source && needsScope(source.event, changes)) scopeSheet.open();
    else saveDraft('all');
  }

  function openRulePicker() {
    setRuleRequest({
      context: getRuleContext(draft),
      onDone: (result) => setDraft((current) => setDraftRule(current, result)),
    });
    navigation.navigate('Repeat');
  }

  return (
    <Screen>
      <ScreenHeader
        title={source ? 'Edit event' : 'New event'}
        onCancel={navigation.goBack}
        actionLabel="Save"
        onAction={handleSave}
        isActionDisabled={isImporting}
      />
      <Banner message={describeWriteError(error)} onDismiss={clearError} />
      <ScrollBody ref={scrollRef}>
        <Card>
          <TextField
            label="Title"
            autoFocus={route.name === 'NewEvent'}
            enterKeyHint="done"
            style={styles.title}
            {...getInputProps('title')}
          />
        </Card>
        <Deferred>
          <ScheduleFields
            draft={draft}
            errors={errors}
            onChange={setDraft}
            onEditRule={openRulePicker}
          />
          <ColorChips
            colorId={draft.colorId}
            onChange={(colorId) => setField('colorId', colorId)}
          />
          <DetailFields getInputProps={getInputProps} />
          <AttachmentEditor
            attachments={attachments}
            isRecurring={Boolean(draft.rule)}
            importState={importState}
            onRemove={(removed) =>
              setField(
                'attachments',
                attachments.filter((item) => item !== removed),
              )
            }
          />
        </Deferred>
      </ScrollBody>
      {scopeSheet.isMounted && (
        <SaveScopePrompt
          sheet={scopeSheet}
          source={source}
          changes={changes}
          onSelect={saveDraft}
        />
      )}
      <DiscardGuard hasChanges={hasChanges || isImporting} isSavedRef={isSavedRef} />
    </Screen>
  );
}

export default EventEditorScreen;

const styles = StyleSheet.create({
  title: { fontSize: TYPE.header.fontSize, fontWeight: TYPE.strong.fontWeight },
});
