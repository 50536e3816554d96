import { useState } from 'react';

import {
  FormSection,
  FormTextField,
  getNextFieldProps,
} from '@/components/forms';
import { FormScreen, StackHeader } from '@/components/layout';
import { Button } from '@/components/ui';
import { useCustomerForm } from '@/hooks/customers/useCustomerForm';
import { useCustomer } from '@/hooks/customers/useCustomers';
import type { RootScreenProps } from '@/types/navigation';

import { MissingCustomerScreen } from './MissingCustomerScreen';

export function CustomerFormScreen({ route }: RootScreenProps<'CustomerForm'>) {
  const customerId = route.params?.customerId;
  // Live updates must not change what the user's edits are compared with.
  const [original] = useState(useCustomer(customerId));
  const { form, submit, isSubmitting, submitError, ...deletion } =
    useCustomerForm(original);
  const { control } = form;
  if (customerId && !original) {
    return <MissingCustomerScreen customerId={customerId} />;
  }

  return (
    <FormScreen
      header={
        <StackHeader
          title={original ? 'Edit customer' : 'New customer'}
          subtitle={original?.name}
        />
      }
      error={submitError}
      submitButton={
        <Button
          label="Save customer"
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormSection title="Customer" icon="business-outline">
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Business or household"
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={!original}
          {...getNextFieldProps(form, 'addressText')}
        />
        <FormTextField
          control={control}
          name="addressText"
          label="Address"
          isOptional
          placeholder="Street, town and postcode"
          autoCapitalize="words"
          {...getNextFieldProps(form, 'contactName')}
        />
      </FormSection>

      <FormSection title="Contact" icon="person-outline">
        <FormTextField
          control={control}
          name="contactName"
          label="Contact person"
          isOptional
          autoCapitalize="words"
          autoCorrect={false}
          {...getNextFieldProps(form, 'phone')}
        />
        <FormTextField
          control={control}
          name="phone"
          label="Phone"
          isOptional
          icon="call-outline"
          inputMode="tel"
          {...getNextFieldProps(form, 'email')}
        />
        <FormTextField
          control={control}
          name="email"
          label="E-mail"
          isOptional
          icon="mail-outline"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...getNextFieldProps(form, 'notes')}
        />
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          isOptional
          multiline
          placeholder="Opening hours, pets, what to know before a visit"
        />
      </FormSection>

      {original && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Delete customer"
          isLoading={deletion.isDeleting}
          onPress={() => deletion.requestDeletion(original)}
        />
      )}
    </FormScreen>
  );
}
