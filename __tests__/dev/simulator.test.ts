import type { Account } from '@/dev/backend/apiAccount';
import { XIGNAL_TRAP_TYPE } from '@/dev/demo/trapTypes';
import { REQUEST_BUILDERS, type SimulatedEvent } from '@/dev/simulator/formats';
import { parseSimulatorOptions } from '@/dev/simulator/options';
import type { Trap } from '@/types/api';

import { setUpBackend } from '../support/backend';

const HARDWARE_ID = '70B3D57ED0000001';

const backend = setUpBackend();

describe.each(Object.entries(REQUEST_BUILDERS))(
  '%s format',
  (_, buildRequests) => {
    let account: Account;
    let trap: Trap;

    async function simulateEvent(
      event: Pick<SimulatedEvent, 'kind' | 'batteryPct'>
    ) {
      const gateway = await account.getGatewayClient();
      const requests = buildRequests({
        ...event,
        hardwareId: HARDWARE_ID,
        at: new Date(),
      });
      for (const { path, body } of requests) await gateway.post(path, body);
      return account.api.get<Trap>(`/traps/${trap.id}`);
    }

    beforeEach(async () => {
      account = await backend.signUp();
      await account.api.post('/trap-types', XIGNAL_TRAP_TYPE);
      trap = await account.createTrap({
        customerId: (await account.createCustomer()).id,
        typeName: XIGNAL_TRAP_TYPE.name,
        hardwareId: HARDWARE_ID,
      });
    });

    it('counts each simulated activation once', async () => {
      await simulateEvent({ kind: 'activation' });

      expect(await simulateEvent({ kind: 'activation' })).toMatchObject({
        counter: 2,
      });
    });

    it('reports a heartbeat without an activation', async () => {
      expect(await simulateEvent({ kind: 'heartbeat' })).toMatchObject({
        counter: 0,
        monitoring: 'reporting',
      });
    });

    it('reports a battery reading', async () => {
      expect(
        await simulateEvent({ kind: 'battery', batteryPct: 12 })
      ).toMatchObject({ batteryPct: 12 });
    });
  }
);

describe('options', () => {
  it('ignores letter case', () => {
    expect(
      parseSimulatorOptions([
        'Heartbeat',
        '--trap',
        'g-04',
        '--format',
        'ChirpStack',
      ])
    ).toMatchObject({
      kind: 'heartbeat',
      trapLabel: 'G-04',
      format: 'chirpstack',
    });
  });

  it('names the option whose value is invalid', () => {
    expect(() => parseSimulatorOptions(['--battery', '140'])).toThrow(
      'at battery'
    );
  });
});
