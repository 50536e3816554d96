import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { outboxEvents } from '@/stores/outboxSender';

/** Tells the user about a queued item that did not end as they expected. */
export function useOutboxToasts(): void {
  const navigation = useNavigation();
  const showToast = useToast();

  useEffect(
    () =>
      outboxEvents.subscribe(({ item, result }) => {
        if (result.outcome === 'already_confirmed') {
          const name = result.confirmedByName ?? 'a colleague';
          showToast({
            message: `Already confirmed by ${name}`,
            tone: 'info',
            icon: 'checkmark-done',
          });
        } else if (result.outcome === 'rejected') {
          showToast({
            message: `The ${item.kind} for ${item.customerName} was not sent`,
            tone: 'danger',
            onPress: () => navigation.navigate('Outbox'),
          });
        }
      }),
    [navigation, showToast]
  );
}
