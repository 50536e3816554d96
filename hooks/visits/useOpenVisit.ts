import { useNavigation } from '@react-navigation/native';

import type { VisitSummary } from './useVisitHistory';

/** Returns the press handler of a visit history row. */
export function useOpenVisit(customerId: string) {
  const navigation = useNavigation();
  return ({ id, status }: VisitSummary) => {
    switch (status) {
      case 'draft':
        return navigation.navigate('VisitForm', { customerId });
      case 'pending':
      case 'unsent':
        return navigation.navigate('Outbox');
      default:
        return navigation.navigate('VisitDetail', { visitId: id });
    }
  };
}
