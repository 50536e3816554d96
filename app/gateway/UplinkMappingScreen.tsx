import { FormSection } from '@/components/forms';
import { DetectionFields } from '@/components/gateway/DetectionFields';
import { ReportIntervalField } from '@/components/gateway/ReportIntervalField';
import { UplinkFieldInput } from '@/components/gateway/UplinkFieldInput';
import {
  FormScreen,
  PendingContent,
  Screen,
  StackHeader,
} from '@/components/layout';
import { Button, Notice } from '@/components/ui';
import { useUplinkMappingForm } from '@/hooks/gateway/useUplinkMappingForm';
import { useTrapType, useTrapTypes } from '@/hooks/trapTypes/useTrapTypes';
import type { TrapType } from '@/types/api';
import type { RootScreenProps } from '@/types/navigation';
import { describeError } from '@/utils/describeError';

const TITLE = 'Activation detection';

function UplinkMappingForm({ trapType }: { trapType: TrapType }) {
  const {
    form,
    submit,
    isSubmitting,
    submitError,
    reportedFields,
    ...actions
  } = useUplinkMappingForm(trapType);
  const { control } = form;
  const fields = reportedFields.data ?? [];

  return (
    <FormScreen
      header={<StackHeader title={TITLE} subtitle={trapType.name} />}
      error={submitError}
      submitButton={
        <Button
          label="Save detection"
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      {reportedFields.status === 'error' && (
        <Notice
          title="Could not load the fields that these traps sent"
          message={describeError(reportedFields.error)}
        >
          <Button
            label="Retry"
            variant="outline"
            onPress={reportedFields.refresh}
          />
        </Notice>
      )}
      {reportedFields.data?.length === 0 && (
        <Notice
          tone="info"
          icon="information-circle-outline"
          message="No trap of this type has sent a decoded report yet. Once one has, you can pick from its fields here."
        />
      )}
      <FormSection
        title="Activations"
        icon="flash-outline"
        action={
          <Button
            label="Use Xignal preset"
            variant="text"
            onPress={actions.applyXignalPreset}
          />
        }
      >
        <DetectionFields control={control} reportedFields={fields} />
      </FormSection>
      <FormSection title="Monitoring" icon="wifi-outline">
        <ReportIntervalField control={control} />
        <UplinkFieldInput
          control={control}
          name="batteryPctField"
          label="Battery field"
          isOptional
          hint="Only a field that holds a percentage, not volts."
          reportedFields={fields}
        />
      </FormSection>
      {trapType.uplinkMapping && (
        <Button
          label="Turn off detection"
          variant="danger"
          isLoading={actions.isRemoving}
          onPress={actions.removeMapping}
        />
      )}
    </FormScreen>
  );
}

export function UplinkMappingScreen({
  route,
}: RootScreenProps<'UplinkMapping'>) {
  const trapType = useTrapType(route.params.typeId);
  const { error, refresh } = useTrapTypes();

  if (trapType) return <UplinkMappingForm trapType={trapType} />;
  return (
    <Screen header={<StackHeader title={TITLE} />}>
      <PendingContent subject="the trap type" error={error} onRetry={refresh} />
    </Screen>
  );
}
