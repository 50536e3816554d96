import { useNavigation } from '@react-navigation/native';

import { useRequireConnection } from '@/hooks/data/useRequireConnection';
import { useOpenTab } from '@/hooks/navigation/useOpenTab';

/** Where Customer detail leads. A screen that needs the server says so before it opens. */
export function useCustomerNavigation(customerId: string) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const requireConnection = useRequireConnection();
  const params = { customerId };

  return {
    openLog: () => openTab({ screen: 'Log', params }),
    openMap: () => openTab({ screen: 'Map', params }),
    openVisitForm: () => navigation.navigate('VisitForm', params),
    openReport: () =>
      requireConnection('A report') &&
      navigation.navigate('CustomerReport', params),
    openCustomerForm: () =>
      requireConnection('Editing a customer') &&
      navigation.navigate('CustomerForm', params),
    openSiteForm: (siteId?: string) =>
      requireConnection(siteId ? 'Editing a site' : 'Adding a site') &&
      navigation.navigate('SiteForm', { customerId, siteId }),
    openTrapForm: (siteId?: string) =>
      requireConnection('Adding a trap') &&
      navigation.navigate('TrapForm', { customerId, siteId }),
    openTrapBatchForm: () =>
      requireConnection('Adding traps') &&
      navigation.navigate('TrapBatchForm', params),
  };
}
