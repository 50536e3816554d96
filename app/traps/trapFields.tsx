import { useMemo, useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { createAddressOption } from '@/components/customers/addressOption';
import { SelectField } from '@/components/forms';
import { OptionSheet } from '@/components/modals';
import { TrapTypePicker } from '@/components/traps/TrapTypePicker';
import { useCustomers } from '@/hooks/customers/useCustomers';
import { useCustomerSites } from '@/hooks/customers/useSites';
import { useTrapTypes } from '@/hooks/trapTypes/useTrapTypes';

interface BoundFieldProps<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

interface CustomerFieldProps {
  customerId: string;
  error: string | undefined;
  onSelect: (customerId: string) => void;
}

const NO_SITE_OPTION = { value: null, label: 'No site' };

export function CustomerField({
  customerId,
  error,
  onSelect,
}: CustomerFieldProps) {
  const { customers, customersById } = useCustomers();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = useMemo(
    () => customers.map(createAddressOption),
    [customers]
  );

  return (
    <>
      <SelectField
        label="Customer"
        placeholder="Choose a customer"
        valueText={customersById.get(customerId)?.name}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Customer"
          options={options}
          selectedValue={customerId}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** Renders nothing for a customer without sites. */
export function SiteField<Values extends FieldValues, Output>({
  customerId,
  ...binding
}: BoundFieldProps<Values, Output, string | null> & { customerId: string }) {
  const { field, fieldState } = useController(binding);
  const sites = useCustomerSites(customerId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A site that was deleted meanwhile must still be removable.
  if (sites.length === 0 && field.value === null) return null;

  return (
    <>
      <SelectField
        label="Site"
        isOptional
        placeholder={NO_SITE_OPTION.label}
        valueText={sites.find(site => site.id === field.value)?.name}
        error={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet<string | null>
          title="Site"
          options={[...sites.map(createAddressOption), NO_SITE_OPTION]}
          selectedValue={field.value}
          onSelect={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** Offers an archived type only when it is `currentTypeId`, the one that the trap has. */
export function TrapTypeField<Values extends FieldValues, Output>({
  currentTypeId,
  ...binding
}: BoundFieldProps<Values, Output, string> & { currentTypeId?: string }) {
  const { field, fieldState } = useController(binding);
  const { trapTypes } = useTrapTypes();
  return (
    <TrapTypePicker
      trapTypes={trapTypes.filter(
        ({ id, archived }) => !archived || id === currentTypeId
      )}
      selectedId={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
