import { useState } from 'react';

import {
  FormSection,
  FormTextField,
  getNextFieldProps,
} from '@/components/forms';
import { FormScreen, StackHeader } from '@/components/layout';
import { Button } from '@/components/ui';
import { useCustomer } from '@/hooks/customers/useCustomers';
import { useSiteForm } from '@/hooks/customers/useSiteForm';
import { useSite } from '@/hooks/customers/useSites';
import type { RootScreenProps } from '@/types/navigation';

export function SiteFormScreen({ route }: RootScreenProps<'SiteForm'>) {
  const { customerId, siteId } = route.params;
  const customer = useCustomer(customerId);
  // Live updates must not change what the user's edits are compared with.
  const [original] = useState(useSite(siteId));
  const { form, submit, isSubmitting, submitError, ...deletion } = useSiteForm(
    customerId,
    original
  );
  const { control } = form;

  return (
    <FormScreen
      header={
        <StackHeader
          title={original ? 'Edit site' : 'New site'}
          subtitle={customer?.name}
        />
      }
      error={submitError}
      submitButton={
        <Button label="Save site" isLoading={isSubmitting} onPress={submit} />
      }
    >
      <FormSection title="Site" icon="business-outline">
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="A building, shop or yard"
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
          {...getNextFieldProps(form, 'accessNotes')}
        />
        <FormTextField
          control={control}
          name="accessNotes"
          label="Access notes"
          isOptional
          multiline
          placeholder="Keys, gate codes, who to ask for"
        />
      </FormSection>

      {original && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Delete site"
          isLoading={deletion.isDeleting}
          onPress={() => deletion.requestDeletion(original)}
        />
      )}
    </FormScreen>
  );
}
