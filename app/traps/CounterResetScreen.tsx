import { FormSection, FormTextField } from '@/components/forms';
import { FormScreen, StackHeader } from '@/components/layout';
import { Button, Chip, ChipRow, Notice } from '@/components/ui';
import { useCustomer } from '@/hooks/customers/useCustomers';
import { useCounterResetForm } from '@/hooks/traps/useCounterResetForm';
import { useTrap } from '@/hooks/traps/useTraps';
import type { RootScreenProps } from '@/types/navigation';
import { formatNumber, joinParts } from '@/utils/formatText';

import { MissingTrapScreen } from './MissingTrapScreen';

const COMMON_REASONS = [
  'New contract period',
  'Trap replaced',
  'Test activations',
];

export function CounterResetScreen({ route }: RootScreenProps<'CounterReset'>) {
  const { trapId } = route.params;
  const trap = useTrap(trapId);
  const customer = useCustomer(trap?.customerId);
  const { form, submit, isSubmitting, submitError } =
    useCounterResetForm(trapId);
  if (!trap) return <MissingTrapScreen trapId={trapId} />;

  return (
    <FormScreen
      header={
        <StackHeader
          title="Reset counter"
          subtitle={joinParts([trap.label, customer?.name])}
        />
      }
      error={submitError}
      submitButton={
        <Button label="Reset to 0" isLoading={isSubmitting} onPress={submit} />
      }
    >
      <Notice
        tone="brand"
        icon="information-circle-outline"
        title={`The counter goes from ${formatNumber(trap.counter)} to 0`}
        message="The log keeps the old count and your reason. Alerts, consumables and reports do not change."
      />
      <FormSection title="Reason" icon="create-outline">
        <FormTextField
          control={form.control}
          name="reason"
          label="Reason"
          isLabelHidden
          placeholder="Why is the counter reset?"
          returnKeyType="done"
        />
        <ChipRow>
          {COMMON_REASONS.map(reason => (
            <Chip
              key={reason}
              label={reason}
              onPress={() =>
                form.setValue('reason', reason, { shouldValidate: true })
              }
            />
          ))}
        </ChipRow>
      </FormSection>
    </FormScreen>
  );
}
