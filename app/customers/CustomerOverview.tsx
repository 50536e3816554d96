import { Linking, StyleSheet, View } from 'react-native';

import { RecentVisits } from '@/app/visits/RecentVisits';
import { ContactCard } from '@/components/customers/ContactCard';
import { ShortcutRow } from '@/components/customers/ShortcutRow';
import { SegmentedControl } from '@/components/ui';
import { useToast } from '@/contexts/ToastContext';
import { useCustomerNavigation } from '@/hooks/useCustomerNavigation';
import { spacing } from '@/theme';
import type { Customer } from '@/types/api';
import { formatNumber, joinParts } from '@/utils/formatText';

import { CustomerActivity } from './CustomerActivity';

export type CustomerSegment = 'traps' | 'visits' | 'activity';

interface CustomerOverviewProps {
  customer: Customer;
  trapCount: number;
  segment: CustomerSegment;
  onSelectSegment: (segment: CustomerSegment) => void;
}

/** Everything on Customer detail except the virtualized trap rows. */
export function CustomerOverview({
  customer,
  trapCount,
  segment,
  onSelectSegment,
}: CustomerOverviewProps) {
  const showToast = useToast();
  const links = useCustomerNavigation(customer.id);

  function openUrl(url: string) {
    Linking.openURL(url).catch(() =>
      showToast({ message: 'No app here can open this.', tone: 'danger' })
    );
  }

  return (
    <View style={styles.column}>
      <ContactCard customer={customer} onOpenUrl={openUrl} />
      <ShortcutRow
        variant="outline"
        shortcuts={[
          { label: 'Map', icon: 'map-outline', onPress: links.openMap },
          {
            label: 'Log',
            icon: 'document-text-outline',
            onPress: links.openLog,
          },
          {
            label: 'Report',
            icon: 'bar-chart-outline',
            onPress: links.openReport,
          },
        ]}
      />
      <SegmentedControl
        segments={[
          {
            value: 'traps',
            label: joinParts([
              'Traps',
              trapCount > 0 && formatNumber(trapCount),
            ]),
          },
          { value: 'visits', label: 'Visits' },
          { value: 'activity', label: 'Activity' },
        ]}
        selectedValue={segment}
        onChange={onSelectSegment}
      />
      {segment === 'visits' && <RecentVisits customerId={customer.id} />}
      {segment === 'activity' && <CustomerActivity customerId={customer.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md, paddingBottom: spacing.md },
});
