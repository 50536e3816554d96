import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { TrapLocationCard } from '@/app/map/TrapLocationCard';
import { ConsumablesCard } from '@/components/service/ConsumablesCard';
import { CounterPanel } from '@/components/traps/CounterPanel';
import { TrapMetrics } from '@/components/traps/TrapMetrics';
import { TrapNotices } from '@/components/traps/TrapNotices';
import { describeConsumables } from '@/components/trapTypes/describeConsumables';
import { trapTypeIcons } from '@/components/trapTypes/trapTypeIcons';
import { ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { useSession } from '@/hooks/auth/useSession';
import { useCustomer } from '@/hooks/customers/useCustomers';
import { useSite } from '@/hooks/customers/useSites';
import { useRequireConnection } from '@/hooks/data/useRequireConnection';
import type { useTrapStatistics } from '@/hooks/traps/useStatistics';
import { useTrapType } from '@/hooks/trapTypes/useTrapTypes';
import { spacing } from '@/theme';
import type { Trap } from '@/types/api';
import { joinParts } from '@/utils/formatText';

import { TrapAlerts } from './TrapAlerts';

interface TrapOverviewProps {
  trap: Trap;
  statistics: ReturnType<typeof useTrapStatistics>;
  now: Date;
}

/** Everything on Trap detail above the history rows. */
export function TrapOverview({ trap, statistics, now }: TrapOverviewProps) {
  const navigation = useNavigation();
  const requireConnection = useRequireConnection();
  const { isOwner } = useSession();
  const customer = useCustomer(trap.customerId);
  const site = useSite(trap.siteId);
  const trapType = useTrapType(trap.typeId);
  const { id: trapId, customerId, typeId } = trap;

  function openUplinkMapping() {
    if (requireConnection('Setting up detection')) {
      navigation.navigate('UplinkMapping', { typeId });
    }
  }

  return (
    <View style={styles.column}>
      <CounterPanel
        trap={trap}
        weeks={statistics.data?.weeks}
        chartError={statistics.error}
        now={now}
      />
      <TrapAlerts trapId={trapId} now={now} />
      <TrapNotices
        trap={trap}
        now={now}
        onFixDetection={isOwner ? openUplinkMapping : undefined}
      />
      <TrapMetrics trap={trap} now={now} />
      <ConsumablesCard trap={trap} trapType={trapType} now={now} />
      <TrapLocationCard trap={trap} />
      <ListGroup>
        <ListRow
          icon="business-outline"
          title={customer?.name ?? 'Customer'}
          subtitle={
            site
              ? joinParts([site.name, site.accessNotes], '\n')
              : customer?.addressText
          }
          subtitleLineCount={4}
          onPress={() =>
            navigation.navigate('CustomerDetail', { customerId }, { pop: true })
          }
        />
        {trapType && (
          <ListRow
            icon={trapTypeIcons[trapType.icon]}
            title={trapType.name}
            subtitle={describeConsumables(trapType)}
          />
        )}
        {(trap.hardwareId ?? trap.lastActivationAt) && (
          <ListRow
            icon="hardware-chip-outline"
            title="Device events"
            subtitle={trap.hardwareId ?? 'No device is connected now'}
            onPress={() => navigation.navigate('TrapEvents', { trapId })}
          />
        )}
      </ListGroup>
      <SectionHeader title="History" />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md, paddingBottom: spacing.xs },
});
