import {
  FieldRow,
  FormSection,
  FormTextField,
  getNextFieldProps,
} from '@/components/forms';
import { FormScreen, StackHeader } from '@/components/layout';
import { LabelPreview } from '@/components/traps/LabelPreview';
import { Button } from '@/components/ui';
import { useCustomer } from '@/hooks/customers/useCustomers';
import { useTrapBatchForm } from '@/hooks/traps/useTrapBatchForm';
import type { RootScreenProps } from '@/types/navigation';
import { formatCount } from '@/utils/formatText';

import { SiteField, TrapTypeField } from './trapFields';

export function TrapBatchFormScreen({
  route,
}: RootScreenProps<'TrapBatchForm'>) {
  const { customerId } = route.params;
  const customer = useCustomer(customerId);
  const { form, labels, isTaken, submit, isSubmitting, submitError } =
    useTrapBatchForm(customerId);
  const { control } = form;
  const hasLabels = labels.length > 0;

  return (
    <FormScreen
      header={
        <StackHeader title="Add several traps" subtitle={customer?.name} />
      }
      error={submitError}
      submitButton={
        <Button
          label={`Add ${hasLabels ? formatCount(labels.length, 'trap') : 'traps'}`}
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormSection title="Traps" icon="cube-outline">
        <TrapTypeField control={control} name="typeId" />
        <SiteField control={control} name="siteId" customerId={customerId} />
      </FormSection>

      <FormSection title="Labels" icon="pricetags-outline">
        <FieldRow>
          <FormTextField
            control={control}
            name="firstLabel"
            label="First label"
            autoCapitalize="characters"
            autoCorrect={false}
            {...getNextFieldProps(form, 'trapCount')}
          />

          <FormTextField
            control={control}
            name="trapCount"
            label="Number of traps"
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
          />
        </FieldRow>
        {hasLabels && <LabelPreview labels={labels} isTaken={isTaken} />}
      </FormSection>
    </FormScreen>
  );
}
