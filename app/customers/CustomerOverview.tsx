import { Linking, StyleSheet, View } from 'react-native';

import { RecentVisits } from '@/app/visits/RecentVisits';
import { CustomerNotes } from '@/components/customers/CustomerNotes';
import { CustomerPanel } from '@/components/customers/CustomerPanel';
import { ShortcutRow } from '@/components/customers/ShortcutRow';
import { SegmentedControl } from '@/components/ui';
import { useToast } from '@/contexts/ToastContext';
import { useCustomerNavigation } from '@/hooks/customers/useCustomerNavigation';
import { useCustomerSites } from '@/hooks/customers/useSites';
import { useCustomerTraps } from '@/hooks/traps/useTraps';
import { spacing } from '@/theme';
import type { Customer } from '@/types/api';

import { CustomerActivity } from './CustomerActivity';
import { UnplacedTrapsNotice } from './UnplacedTrapsNotice';

export type CustomerSegment = 'traps' | 'visits' | 'activity';

interface CustomerOverviewProps {
  customer: Customer;
  segment: CustomerSegment;
  onSelectSegment: (segment: CustomerSegment) => void;
}

/** Everything on Customer detail except the virtualized trap rows. */
export function CustomerOverview({
  customer,
  segment,
  onSelectSegment,
}: CustomerOverviewProps) {
  const showToast = useToast();
  const links = useCustomerNavigation(customer.id);
  const traps = useCustomerTraps(customer.id);
  const sites = useCustomerSites(customer.id);

  function openUrl(url: string) {
    Linking.openURL(url).catch(() =>
      showToast({ message: 'This phone has no app for that.', tone: 'danger' })
    );
  }

  return (
    <View style={styles.column}>
      <CustomerPanel
        customer={customer}
        traps={traps}
        siteCount={sites.length}
        onOpenUrl={openUrl}
      />
      {customer.notes ? <CustomerNotes notes={customer.notes} /> : null}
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
          { value: 'traps', label: 'Traps' },
          { value: 'visits', label: 'Visits' },
          { value: 'activity', label: 'Activity' },
        ]}
        selectedValue={segment}
        onChange={onSelectSegment}
      />
      {segment === 'traps' && <UnplacedTrapsNotice customerId={customer.id} />}
      {segment === 'visits' && <RecentVisits customerId={customer.id} />}
      {segment === 'activity' && <CustomerActivity customerId={customer.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md, paddingBottom: spacing.md },
});
