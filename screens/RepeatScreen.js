import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import EndingFields from '../components/recurrence/EndingFields';
import PatternFields from '../components/recurrence/PatternFields';
import RuleSummary from '../components/recurrence/RuleSummary';
import Notice from '../components/ui/Notice';
import Screen from '../components/ui/Screen';
import ScreenHeader from '../components/ui/ScreenHeader';
import ScrollBody from '../components/ui/ScrollBody';
import { useSettingsStore, useToday, useViewStore } from '../context/AppContext';
import { createRuleForm, parseRuleForm } from '../util/core/ruleForm';
import { describeSkippedDates } from '../util/core/ruleWording';

function RepeatScreen() {
  const navigation = useNavigation();
  const { dateFormat } = useToday();
  const weekStart = useSettingsStore((state) => state.weekStart);
  const { context, onDone } = useViewStore((state) => state.ruleRequest);
  const [form, setForm] = useState(() => createRuleForm(context));
  const parsed = parseRuleForm(form, context, weekStart);
  const { rule, errors } = parsed;
  const updateForm = (changes) => setForm((current) => ({ ...current, ...changes }));

  function handleDone() {
    onDone({ rule, followsStart: form.followsStart });
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader
        title="Repeat"
        onCancel={navigation.goBack}
        actionLabel="Done"
        onAction={handleDone}
        isActionDisabled={errors !== null}
      />
      <RuleSummary parsed={parsed} anchorDay={context.anchorDay} />
      <ScrollBody>
        <PatternFields form={form} errors={errors} onChange={updateForm} />
        <Notice
          isError={false}
          message={rule && describeSkippedDates(rule, context.anchorDay, dateFormat)}
        />
        {form.kind !== 'none' && <EndingFields form={form} errors={errors} onChange={updateForm} />}
      </ScrollBody>
    </Screen>
  );
}

export default RepeatScreen;
