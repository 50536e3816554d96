import { randomBytes } from 'node:crypto';

import type {
  CreateCustomerRequest,
  CreateTrapRequest,
  Customer,
  EventKind,
  GatewayKey,
  LoginRequest,
  Session,
  SignupRequest,
  Trap,
  TrapType,
} from '@/types/api';

import { createApiClient } from './apiClient';

interface GatewayEvent {
  hardwareId: string | null;
  kind?: EventKind;
  deviceTime?: string;
  batteryPct?: number;
}

type TrapFields = Partial<CreateTrapRequest> & {
  customerId: string;
  typeName?: string;
};

/** A signed-in user, with shortcuts that arrange data through the API. */
function createAccount(apiUrl: string, session: Session, password: string) {
  const api = createApiClient(apiUrl, session.token);
  let gatewayKey: Promise<GatewayKey> | undefined;

  /** Creates the company's key on first use, which replaces an earlier one. */
  async function getGatewayClient() {
    gatewayKey ??= api.post<GatewayKey>('/company/gateway-key');
    return createApiClient(apiUrl, (await gatewayKey).key);
  }

  async function findTrapType(name: string): Promise<TrapType> {
    const trapTypes = await api.listAll<TrapType>('/trap-types');
    const trapType = trapTypes.find(candidate => candidate.name === name);
    if (!trapType) throw new Error(`No trap type is named "${name}".`);
    return trapType;
  }

  const createCustomer = (fields?: Partial<CreateCustomerRequest>) =>
    api.post<Customer>('/customers', { name: 'Harbour Bakery', ...fields });

  async function createTrap({ typeName = 'Snap trap', ...fields }: TrapFields) {
    return api.post<Trap>('/traps', {
      label: 'T-01',
      typeId: (await findTrapType(typeName)).id,
      hardwareId: randomBytes(8).toString('hex'),
      lat: 51.4495,
      lng: -2.6012,
      ...fields,
    });
  }

  async function postEvent({
    hardwareId,
    kind = 'activation',
    deviceTime = new Date().toISOString(),
    batteryPct,
  }: GatewayEvent) {
    const gateway = await getGatewayClient();
    return gateway.post<{ results: { status: string }[] }>('/gateway/events', {
      hardwareId,
      kind,
      deviceTime,
      batteryPct,
    });
  }

  return {
    api,
    session,
    email: session.user.email,
    password,
    createCustomer,
    createTrap,
    findTrapType,
    getGatewayClient,
    postEvent,
  };
}

export type Account = ReturnType<typeof createAccount>;

/** Creates a new company and its owner. */
export async function signUp(apiUrl: string, fields?: Partial<SignupRequest>) {
  const password = fields?.password ?? 'correct horse battery';
  const session = await createApiClient(apiUrl).post<Session>('/auth/signup', {
    email: `owner-${randomBytes(4).toString('hex')}@example.com`,
    name: 'Alex Morgan',
    companyName: 'Morgan Pest Control',
    ...fields,
    password,
  });
  return createAccount(apiUrl, session, password);
}

export async function signIn(
  apiUrl: string,
  { email, password }: LoginRequest
) {
  const session = await createApiClient(apiUrl).post<Session>('/auth/login', {
    email,
    password,
  });
  return createAccount(apiUrl, session, password);
}
