import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { PendingState } from '@/components/layout';
import { Button, ListGroup } from '@/components/ui';
import { NoVisitsState } from '@/components/visits/NoVisitsState';
import { VisitRow } from '@/components/visits/VisitRow';
import { useNow } from '@/hooks/useNow';
import { useOpenVisit } from '@/hooks/visits/useOpenVisit';
import { useVisitHistory } from '@/hooks/visits/useVisitHistory';
import { spacing } from '@/theme';

interface RecentVisitsProps {
  customerId: string;
}

const MAX_ROW_COUNT = 8;

export function RecentVisits({ customerId }: RecentVisitsProps) {
  const navigation = useNavigation();
  const now = useNow();
  const openVisit = useOpenVisit(customerId);
  const { visits, status, error, refresh } = useVisitHistory(customerId);

  if (visits.length === 0) {
    return status === 'ready' ? (
      <NoVisitsState />
    ) : (
      <PendingState subject="visits" error={error} onRetry={refresh} />
    );
  }
  return (
    <View style={styles.section}>
      <ListGroup>
        {visits.slice(0, MAX_ROW_COUNT).map(visit => (
          <VisitRow
            key={visit.id}
            visit={visit}
            now={now}
            onPress={openVisit}
          />
        ))}
      </ListGroup>
      {visits.length > MAX_ROW_COUNT && (
        <Button
          variant="secondary"
          label="See all visits"
          onPress={() => navigation.navigate('CustomerVisits', { customerId })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
