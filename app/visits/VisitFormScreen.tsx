import { useState, type ReactNode } from 'react';

import { PendingContent, Screen, StackHeader } from '@/components/layout';
import { useCustomer } from '@/hooks/customers/useCustomers';
import { useTraps } from '@/hooks/traps/useTraps';
import type { RootScreenProps } from '@/types/navigation';

import { VisitForm } from './VisitForm';

export function VisitFormScreen({
  route: { params },
}: RootScreenProps<'VisitForm'>) {
  const customer = useCustomer(params.customerId);
  const { status, error, refresh } = useTraps();
  // A new key starts the form again, with a new clientId and visit time.
  const [formKey, setFormKey] = useState(0);

  const renderHeader = (action?: ReactNode) => (
    <StackHeader
      title="Register service"
      subtitle={customer?.name}
      action={action}
    />
  );

  if (status !== 'ready') {
    return (
      <Screen header={renderHeader()}>
        <PendingContent subject="traps" error={error} onRetry={refresh} />
      </Screen>
    );
  }
  return (
    <VisitForm
      key={formKey}
      params={params}
      renderHeader={renderHeader}
      onDiscarded={() => setFormKey(key => key + 1)}
    />
  );
}
