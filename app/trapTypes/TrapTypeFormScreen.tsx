import { Controller } from 'react-hook-form';

import { FormSection, FormTextField } from '@/components/forms';
import { FormScreen, StackHeader } from '@/components/layout';
import { ConsumableRuleFields } from '@/components/trapTypes/ConsumableRuleFields';
import { SignalTimeoutField } from '@/components/trapTypes/SignalTimeoutField';
import { TrapTypeIconPicker } from '@/components/trapTypes/TrapTypeIconPicker';
import {
  AppText,
  Button,
  ListGroup,
  ListRow,
  Notice,
  SwitchRow,
} from '@/components/ui';
import { useSession } from '@/hooks/auth/useSession';
import { useTrapTypeForm } from '@/hooks/trapTypes/useTrapTypeForm';
import { useTrapType } from '@/hooks/trapTypes/useTrapTypes';
import type { TrapType } from '@/types/api';
import type { RootScreenProps } from '@/types/navigation';
import { CONSUMABLE_KINDS } from '@/utils/trapTypes/trapTypeSchema';

function describeDetection(trapType: TrapType | undefined): string {
  if (!trapType) return 'For LoRaWAN traps. Save the type first.';
  const mapping = trapType.uplinkMapping;
  if (!mapping) return 'Not set up. LoRaWAN traps need it.';
  return `Reads “${mapping.stateField ?? mapping.counterField}”`;
}

export function TrapTypeFormScreen({
  navigation,
  route,
}: RootScreenProps<'TrapTypeForm'>) {
  const { company } = useSession();
  const trapType = useTrapType(route.params?.typeId);
  const { form, submit, isSubmitting, submitError, ...archiving } =
    useTrapTypeForm(trapType);
  const { control } = form;

  return (
    <FormScreen
      header={
        <StackHeader
          title={trapType ? 'Edit trap type' : 'New trap type'}
          subtitle={trapType?.name}
        />
      }
      error={submitError}
      submitButton={
        <Button label="Save type" isLoading={isSubmitting} onPress={submit} />
      }
    >
      {trapType?.archived && (
        <Notice
          tone="muted"
          icon="archive-outline"
          message="This type is archived, so new traps cannot get it."
        />
      )}
      <FormSection title="Type" icon="cube-outline">
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Make or kind of trap"
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="icon"
          render={({ field: { value, onChange } }) => (
            <TrapTypeIconPicker value={value} onChange={onChange} />
          )}
        />
      </FormSection>

      <FormSection title="Consumables" icon="speedometer-outline">
        <ListGroup>
          {CONSUMABLE_KINDS.map(kind => (
            <ConsumableRuleFields key={kind} control={control} kind={kind} />
          ))}
        </ListGroup>
        <AppText variant="detail" color="textTertiary">
          A consumable is due at whichever limit comes first. Leave a limit
          blank if it does not apply.
        </AppText>
      </FormSection>

      <FormSection title="Service" icon="construct-outline">
        <ListGroup>
          <Controller
            control={control}
            name="requiresEmptying"
            render={({ field: { value, onChange } }) => (
              <SwitchRow
                title="Needs emptying"
                subtitle="After a catch, the trap is due until someone empties it"
                icon="paw-outline"
                value={value}
                onChange={onChange}
              />
            )}
          />
        </ListGroup>
        <FormTextField
          control={control}
          name="inspectionIntervalDays"
          label="Inspect every"
          isOptional
          hint="A trap that no visit has covered for this long is due."
          inputMode="numeric"
          returnKeyType="done"
          trailing={<AppText color="textTertiary">days</AppText>}
        />
      </FormSection>

      <FormSection title="Monitoring" icon="wifi-outline">
        <SignalTimeoutField
          control={control}
          companyTimeoutMin={company.signalTimeoutMin}
        />
        <ListGroup>
          <ListRow
            icon="radio-outline"
            title="Activation detection"
            subtitle={describeDetection(trapType)}
            onPress={
              trapType &&
              (() =>
                navigation.navigate('UplinkMapping', { typeId: trapType.id }))
            }
          />
        </ListGroup>
      </FormSection>

      {trapType && (
        <Button
          variant="secondary"
          icon={trapType.archived ? 'arrow-undo-outline' : 'archive-outline'}
          label={trapType.archived ? 'Restore type' : 'Archive type'}
          isLoading={archiving.isArchiving}
          onPress={() => archiving.toggleArchived(trapType)}
        />
      )}
    </FormScreen>
  );
}
