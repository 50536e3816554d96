import fc from 'fast-check';

import type { Account } from '@/dev/backend/apiAccount';
import {
  enqueueConfirmations,
  enqueueVisit,
  outboxStore,
} from '@/stores/outboxStore';
import { synchronizeNow } from '@/stores/synchronizer';
import type { LogEntry, Notification } from '@/types/api';
import { sortByKey } from '@/utils/naturalOrder';

import { setUpBackend } from '../support/backend';
import { relayExchange } from '../support/faultProxy';
import {
  FAULT_NAMES,
  startFaultyDevice,
  type FaultName,
} from '../support/faultyDevice';
import { buildVisitRequest } from '../support/records';

const backend = setUpBackend();

interface Step {
  kind: 'visit' | 'notification_confirmed';
  /** The faults that the item meets before an attempt goes through. */
  faults: FaultName[];
}

const stepArbitrary = fc.record<Step>({
  kind: fc.constantFrom('visit', 'notification_confirmed'),
  faults: fc.array(fc.constantFrom(...FAULT_NAMES), { maxLength: 2 }),
});

/** Gives each item its own customer, whose name identifies the item in the log. */
async function prepareItem(account: Account, { kind }: Step, name: string) {
  const { id: customerId } = await account.createCustomer({ name });
  if (kind === 'visit')
    return () => enqueueVisit(buildVisitRequest({ customerId }));
  const trap = await account.createTrap({ customerId });
  await account.postEvent({ hardwareId: trap.hardwareId });
  const notifications = await account.api.listAll<Notification>(
    `/notifications?status=open&trapId=${trap.id}`
  );
  return () => enqueueConfirmations(notifications);
}

async function listDeliveredItems(account: Account) {
  const entries = await account.api.listAll<LogEntry>(
    '/log?kind=visit,notification_confirmed'
  );
  return sortByKey(entries, entry =>
    new Date(entry.recordedAt).toISOString()
  ).map(({ kind, customerName }) => ({ kind, customerName }));
}

async function checkDelivery(steps: Step[]) {
  const account = await backend.signUp();
  const enqueueFunctions = await Promise.all(
    steps.map((step, index) => prepareItem(account, step, `Customer ${index}`))
  );
  const device = await startFaultyDevice(backend.url, account);
  try {
    await synchronizeNow();
    // Holds the first attempt until every item is queued.
    let releaseFirstAttempt = () => {};
    const allQueued = new Promise<void>(
      resolve => (releaseFirstAttempt = resolve)
    );
    device.remainingFaults.push(({ response }) =>
      allQueued.then(() => response.destroy())
    );
    for (const step of steps) {
      device.injectFaults(step.faults);
      device.remainingFaults.push(relayExchange);
    }
    for (const enqueueItem of enqueueFunctions) await enqueueItem();
    releaseFirstAttempt();
    await device.drainOutbox();

    expect(outboxStore.getState().values).toEqual([]);
    expect(await listDeliveredItems(account)).toEqual(
      steps.map(({ kind }, index) => ({
        kind,
        customerName: `Customer ${index}`,
      }))
    );
  } finally {
    await device.stop();
  }
}

it('delivers every item once and in order under any sequence of faults', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: 2,
    maxLength: 5,
  });

  await fc.assert(fc.asyncProperty(stepsArbitrary, checkDelivery), {
    seed: 20270110,
    numRuns: 12,
    endOnFailure: true,
  });
});
