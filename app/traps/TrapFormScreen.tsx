import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  FormSection,
  FormTextField,
  getNextFieldProps,
  SelectField,
} from '@/components/forms';
import { FormScreen, StackHeader } from '@/components/layout';
import { Button, Notice } from '@/components/ui';
import { useCustomers } from '@/hooks/customers/useCustomers';
import { useTrapForm } from '@/hooks/traps/useTrapForm';
import { useTrap } from '@/hooks/traps/useTraps';
import type { RootScreenProps } from '@/types/navigation';
import { formatCoordinates } from '@/utils/formatText';

import { HardwareIdField } from './HardwareIdField';
import { MissingTrapScreen } from './MissingTrapScreen';
import { CustomerField, SiteField, TrapTypeField } from './trapFields';

export function TrapFormScreen({
  navigation,
  route,
}: RootScreenProps<'TrapForm'>) {
  const { trapId } = route.params;
  // Live updates must not change what the user's edits are compared with.
  const [original] = useState(useTrap(trapId));
  const { form, selectCustomer, submit, isSubmitting, submitError } =
    useTrapForm(original, route.params);
  const { control } = form;
  const [customerId, position] = useWatch({
    control,
    name: ['customerId', 'position'],
  });
  const { customers } = useCustomers();
  if (trapId && !original) return <MissingTrapScreen trapId={trapId} />;

  const pickPosition = () =>
    navigation.navigate('PickPosition', {
      customerId: customerId || undefined,
      trapId,
      label: form.getValues('label').trim() || 'New trap',
      position,
    });

  return (
    <FormScreen
      header={
        <StackHeader
          title={original ? 'Edit trap' : 'New trap'}
          subtitle={original?.label}
        />
      }
      error={submitError}
      submitButton={
        <Button label="Save trap" isLoading={isSubmitting} onPress={submit} />
      }
    >
      <FormSection title="Trap" icon="cube-outline">
        {customers.length > 0 ? (
          <CustomerField
            customerId={customerId}
            error={form.formState.errors.customerId?.message}
            onSelect={selectCustomer}
          />
        ) : (
          <Notice message="Every trap belongs to a customer, and you have none yet.">
            <Button
              variant="outline"
              icon="add"
              label="Add customer"
              onPress={() => navigation.navigate('CustomerForm')}
            />
          </Notice>
        )}
        <FormTextField
          control={control}
          name="label"
          label="Label"
          autoCapitalize="characters"
          autoCorrect={false}
          {...getNextFieldProps(form, 'hardwareId')}
        />
        <TrapTypeField
          control={control}
          name="typeId"
          currentTypeId={original?.typeId}
        />
        <HardwareIdField
          control={control}
          name="hardwareId"
          isOptional
          {...getNextFieldProps(form, 'locationNote')}
        />
      </FormSection>

      <FormSection title="Location" icon="location-outline">
        <SiteField control={control} name="siteId" customerId={customerId} />
        <FormTextField
          control={control}
          name="locationNote"
          label="Location note"
          isOptional
          placeholder="Where to find it on site"
          returnKeyType="done"
        />
        <SelectField
          label="Position"
          isOptional
          icon="map-outline"
          placeholder="Not placed"
          valueText={position && formatCoordinates(position)}
          actionLabel={position ? 'Adjust' : 'Set on map'}
          onPress={pickPosition}
        />
        {position && (
          <Button
            variant="text"
            label="Remove position"
            onPress={() =>
              form.setValue('position', null, { shouldDirty: true })
            }
          />
        )}
      </FormSection>
    </FormScreen>
  );
}
