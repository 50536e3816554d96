import { buildLocalNotifications } from '@/utils/push/localNotifications';

import { buildNotification } from '../../support/records';

const signalLoss = buildNotification();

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
