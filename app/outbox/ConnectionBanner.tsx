import { useNavigation, useRoute } from '@react-navigation/native';

import { StatusBanner } from '@/components/outbox/StatusBanner';
import { useConnection } from '@/hooks/data/useConnection';
import { useOutboxCounts } from '@/hooks/outbox/useOutboxCounts';

const APPEARANCES = {
  offline: {
    message: 'Offline – showing last known data',
    icon: 'cloud-offline-outline',
    tone: 'warning',
  },
  notSent: {
    message: 'Needs your attention',
    icon: 'alert-circle-outline',
    tone: 'danger',
  },
  delayed: {
    message: 'Sending is delayed',
    icon: 'time-outline',
    tone: 'warning',
  },
} as const;

/** Stays hidden while a send is going well, so that saving does not shift the screen. */
export function ConnectionBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const { isOnline } = useConnection();
  const { notSentCount, countText, isDelayed } = useOutboxCounts();

  const needsAttention =
    route.name !== 'Outbox' && (notSentCount > 0 || isDelayed);
  if (isOnline && !needsAttention) return null;

  const onlineAppearance =
    notSentCount > 0 ? APPEARANCES.notSent : APPEARANCES.delayed;
  return (
    <StatusBanner
      {...(isOnline ? onlineAppearance : APPEARANCES.offline)}
      countText={countText}
      onPress={() => navigation.navigate('Outbox')}
    />
  );
}
