import { useNavigation } from '@react-navigation/native';

import type { SetupStep } from '@/components/alerts/SetupChecklist';
import { useSession } from '@/hooks/auth/useSession';
import { useCustomers } from '@/hooks/customers/useCustomers';
import { useRequireConnection } from '@/hooks/data/useRequireConnection';
import { useGatewayStatus } from '@/hooks/gateway/useGatewayStatus';
import { useDeliveryCoverage } from '@/hooks/push/useDeliveryCoverage';
import { useTraps } from '@/hooks/traps/useTraps';

/** The steps from a new account to its first alert. Empty until their data has loaded. */
export function useSetupSteps(): SetupStep[] {
  const navigation = useNavigation();
  const requireConnection = useRequireConnection();
  const { isOwner } = useSession();
  const { customers, status: customersStatus } = useCustomers();
  const { traps, status: trapsStatus } = useTraps();
  const { gateway } = useGatewayStatus();
  const { isCovered } = useDeliveryCoverage();
  if (customersStatus !== 'ready' || trapsStatus !== 'ready' || !gateway)
    return [];
  // A technician who joins a working company has nothing to set up for it.
  if (!isOwner && traps.length > 0) return [];

  function addCustomer() {
    if (requireConnection('Adding a customer'))
      navigation.navigate('CustomerForm');
  }

  function addTrap() {
    if (requireConnection('Adding a trap')) {
      navigation.navigate('TrapForm', { customerId: customers[0]?.id });
    }
  }

  const gatewayStep: SetupStep = {
    title: 'Connect your traps',
    description: 'Create your gateway key',
    icon: 'key-outline',
    isDone: gateway.keyCreatedAt !== null,
    onPress: () => navigation.navigate('Gateway'),
  };

  return [
    {
      title: 'Add your first customer',
      description: 'Each trap belongs to one',
      icon: 'business-outline',
      isDone: customers.length > 0,
      onPress: addCustomer,
    },
    {
      title: 'Add your first trap',
      description:
        customers.length > 0
          ? 'Its label and hardware ID'
          : 'Add a customer first',
      icon: 'cube-outline',
      isDone: traps.length > 0,
      onPress: customers.length > 0 ? addTrap : undefined,
    },
    ...(isOwner ? [gatewayStep] : []),
    {
      title: 'Set up alert delivery',
      description: 'By push or by e-mail',
      icon: 'notifications-outline',
      isDone: isCovered,
      onPress: () => navigation.navigate('NotificationSettings'),
    },
  ];
}
