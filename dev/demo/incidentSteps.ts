import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';

import { getDemoTrap, listReportingTraps, SILENT_TRAP_LABEL } from './company';
import { getDayTime } from './historySteps';
import { buildTrapCreation } from './setUpSteps';
import {
  buildConfirmation,
  buildEvents,
  buildRequest,
  buildVisit,
  getIdReference,
  type Step,
} from './steps';
import { DEMO_TRAP_TYPES } from './trapTypes';
import { buildThingsStackUplink } from '../simulator/formats';

const LOW_BATTERY_LABEL = 'T-09';
const UNKNOWN_HARDWARE_ID = '70B3D57ED0061F4C';

/**
 * Silences one trap until a signal check at `detectedAt` notices. The checks
 * start 72 minutes earlier, because the server holds alerts after a gap in them.
 */
function buildOutageSteps(detectedAt: Date, label: string): Step[] {
  const checks = Array.from({ length: 10 }, (_, index): Step => ({
    at: subMinutes(detectedAt, 8 * index),
    kind: 'signalCheck',
  }));
  return [
    buildEvents(subMinutes(detectedAt, 73), 'heartbeat', listReportingTraps()),
    buildEvents(
      subMinutes(detectedAt, 30),
      'heartbeat',
      listReportingTraps(label)
    ),
    ...checks,
  ];
}

/** One of each less common log entry. */
function buildPastIncidentSteps(now: Date): Step[] {
  const restoredTrap = getDemoTrap('R-02');
  const movedTrap = getDemoTrap('T-06');
  const mistakenTrap = getDemoTrap('L-01');
  return [
    ...buildOutageSteps(getDayTime(now, 12, 17.5), restoredTrap.label),
    ...buildConfirmation(getDayTime(now, 12, 17.8), 'technician', restoredTrap),
    buildEvents(getDayTime(now, 12, 21), 'heartbeat', [restoredTrap]),
    buildRequest(
      getDayTime(now, 3, 14.2),
      `PUT /traps/${getIdReference(movedTrap.label)}/position`,
      {
        actor: 'technician',
        body: { lat: movedTrap.lat + 0.00004, lng: movedTrap.lng },
      }
    ),
    buildRequest(
      getDayTime(now, 6, 16.5),
      `POST /traps/${getIdReference('R-01')}/counter-reset`,
      {
        actor: 'owner',
        body: {
          clientId: randomUUID(),
          reason: 'Drain repaired; counting from zero',
        },
      }
    ),
    buildVisit(getDayTime(now, 5, 17), 'technician', {
      customerName: mistakenTrap.customerName,
      services: [{ trap: mistakenTrap, actions: ['inspection'] }],
    }),
    buildRequest(
      getDayTime(now, 5, 17.1),
      `POST /visits/${getIdReference('visit')}/void`,
      {
        actor: 'technician',
        body: { reason: 'Registered on the wrong customer' },
      }
    ),
  ];
}

/** Unplaced traps, decoded uplinks with and without a mapping, and an unknown device. */
function buildInstallationSteps(now: Date): Step[] {
  const at = subMinutes(now, 26 * 60);
  const newTrap = {
    type: DEMO_TRAP_TYPES.snap,
    customerName: 'Trattoria Lucia',
  };
  const uplinks = ['X-01', 'X-02', 'B-05'].map(label =>
    buildRequest(subMinutes(now, 50), 'POST /gateway/things-stack', {
      actor: 'gateway',
      body: buildThingsStackUplink(
        {
          hardwareId: getDemoTrap(label).hardwareId ?? '',
          at: subMinutes(now, 50),
        },
        'normal'
      ),
    })
  );
  return [
    buildTrapCreation(at, {
      ...newTrap,
      label: 'L-06',
      hardwareId: '70B3D57ED0061F4A',
    }),
    buildTrapCreation(at, { ...newTrap, label: 'L-07', hardwareId: null }),
    buildRequest(at, 'POST /invites', {
      actor: 'owner',
      body: { email: 'priya@kestrel.example' },
    }),
    ...uplinks,
    ...[190, 130, 70].map(minutesAgo =>
      buildEvents(subMinutes(now, minutesAgo), 'heartbeat', [
        { hardwareId: UNKNOWN_HARDWARE_ID },
      ])
    ),
  ];
}

/** Four open alerts, a catch that awaits emptying, and battery readings. */
function buildOpenWorkSteps(now: Date): Step[] {
  const buildActivation = (minutesAgo: number, label: string) =>
    buildEvents(subMinutes(now, minutesAgo), 'activation', [
      getDemoTrap(label),
    ]);
  const batteryReadings = listReportingTraps(SILENT_TRAP_LABEL).map(
    ({ hardwareId, label }, index) => ({
      hardwareId,
      batteryPct: label === LOW_BATTERY_LABEL ? 12 : 55 + ((index * 17) % 45),
    })
  );
  return [
    buildActivation(19 * 60, 'T-03'),
    ...buildConfirmation(
      subMinutes(now, 18 * 60),
      'technician',
      getDemoTrap('T-03')
    ),
    buildActivation(10 * 60, 'F-04'),
    ...buildOutageSteps(subMinutes(now, 3 * 60), SILENT_TRAP_LABEL),
    buildActivation(38, 'G-04'),
    buildEvents(subMinutes(now, 6), 'heartbeat', batteryReadings),
    buildActivation(2, 'T-01'),
  ];
}

export const buildIncidentSteps = (now: Date): Step[] => [
  ...buildPastIncidentSteps(now),
  ...buildInstallationSteps(now),
  ...buildOpenWorkSteps(now),
];
