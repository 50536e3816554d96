import type { SheetOption } from '@/components/modals';
import type { Customer, Site } from '@/types/api';

export function createAddressOption({
  id,
  name,
  addressText,
}: Customer | Site): SheetOption<string> {
  return { value: id, label: name, description: addressText };
}
