import type { Notification } from '@/types/api';
import { buildLocalNotifications } from '@/utils/localNotifications';

const signalLoss: Notification = {
  id: 'notification',
  companyId: 'company',
  trapId: 'trap',
  customerId: 'customer',
  kind: 'signal_lost',
  createdAt: '2027-01-08T09:00:00Z',
  occurredAt: '2027-01-08T09:00:00Z',
  trapLabel: 'K-12',
  customerName: 'Quayside Hotel',
  siteName: null,
  locationNote: 'Cellar stairs',
  signalRestoredAt: null,
  confirmedAt: null,
  confirmedBy: null,
  confirmedByName: null,
  emailStatus: 'off',
};

it('names the trap and its location', () => {
  expect(buildLocalNotifications([signalLoss])).toMatchObject([
    { title: 'K-12 lost signal', body: 'Quayside Hotel · Cellar stairs' },
  ]);
});

it('keeps 5 alerts separate', () => {
  expect(buildLocalNotifications(Array(5).fill(signalLoss))).toHaveLength(5);
});

it('summarises 6 alerts', () => {
  expect(buildLocalNotifications(Array(6).fill(signalLoss))).toMatchObject([
    { title: '6 new alerts', data: { kind: 'summary' } },
  ]);
});
