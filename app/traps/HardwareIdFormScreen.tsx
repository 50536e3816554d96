import { FormSection, FormTextField } from '@/components/forms';
import { FormScreen, StackHeader } from '@/components/layout';
import { SequenceButtons } from '@/components/traps/SequenceButtons';
import { Button } from '@/components/ui';
import { useCustomer } from '@/hooks/customers/useCustomers';
import { useHardwareIdForm } from '@/hooks/traps/useHardwareIdForm';
import { useTrap } from '@/hooks/traps/useTraps';
import { useTrapSequence } from '@/hooks/traps/useTrapSequence';
import { useTrapType } from '@/hooks/trapTypes/useTrapTypes';
import type { Trap } from '@/types/api';
import type { RootScreenProps } from '@/types/navigation';
import { formatNumber, joinParts } from '@/utils/formatText';
import { lacksHardwareId } from '@/utils/traps/trapSetup';

import { HardwareIdField } from './HardwareIdField';
import { MissingTrapScreen } from './MissingTrapScreen';

interface HardwareIdFormProps {
  trap: Trap;
  onSelectTrap: (trapId: string) => void;
}

export function HardwareIdFormScreen({
  navigation,
  route,
}: RootScreenProps<'HardwareIdForm'>) {
  const { trapId } = route.params;
  const trap = useTrap(trapId);
  return trap ? (
    <HardwareIdForm
      key={trapId}
      trap={trap}
      onSelectTrap={nextId => navigation.setParams({ trapId: nextId })}
    />
  ) : (
    <MissingTrapScreen trapId={trapId} />
  );
}

function HardwareIdForm({ trap, onSelectTrap }: HardwareIdFormProps) {
  const customer = useCustomer(trap.customerId);
  const trapType = useTrapType(trap.typeId);
  const { nextTrap, remainingCount } = useTrapSequence(trap, lacksHardwareId);
  const onNext = nextTrap && (() => onSelectTrap(nextTrap.id));
  const { form, submit, isSubmitting, submitError } = useHardwareIdForm(
    trap,
    onNext
  );
  const submitProps = {
    returnKeyType: 'done',
    submitBehavior: 'submit',
    onSubmitEditing: submit,
  } as const;

  return (
    <FormScreen
      header={
        <StackHeader
          title="Enter hardware IDs"
          subtitle={joinParts([
            `${formatNumber(remainingCount)} to go`,
            customer?.name,
          ])}
        />
      }
      error={submitError}
      submitButton={
        <SequenceButtons
          onSkip={onNext}
          hasUnsavedInput={form.formState.isDirty}
          isSaving={isSubmitting}
        >
          <Button
            label={onNext ? 'Save and continue' : 'Save'}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </SequenceButtons>
      }
    >
      <FormSection
        title={joinParts([trap.label, trapType?.name])}
        icon="hardware-chip-outline"
      >
        <HardwareIdField
          control={form.control}
          name="hardwareId"
          autoFocus
          {...submitProps}
        />
        <FormTextField
          control={form.control}
          name="locationNote"
          label="Location note"
          isOptional
          placeholder="Where to find it on site"
          {...submitProps}
        />
      </FormSection>
    </FormScreen>
  );
}
