import { randomUUID } from 'node:crypto';

import type { CreateVisitRequest } from '@/types/api';

export function buildVisitRequest(
  fields: Partial<CreateVisitRequest> = {}
): CreateVisitRequest {
  return {
    clientId: randomUUID(),
    customerId: randomUUID(),
    at: new Date().toISOString(),
    note: 'Droppings behind the boiler',
    traps: [],
    ...fields,
  };
}
