import { DEMO_CUSTOMERS, type DemoCustomer, type DemoTrap } from './company';
import { DEMO_COMPANY_NAME, DEMO_OWNER, DEMO_TECHNICIAN } from './logins';
import { buildRequest, getIdReference, type Step } from './steps';
import { XIGNAL_TRAP_TYPE } from './trapTypes';

function buildAccountSteps(at: Date): Step[] {
  const { email, name, password } = DEMO_TECHNICIAN;
  return [
    buildRequest(at, 'POST /auth/signup', {
      body: { ...DEMO_OWNER, companyName: DEMO_COMPANY_NAME },
      saveAs: 'owner',
    }),
    buildRequest(at, 'POST /company/gateway-key', {
      actor: 'owner',
      saveAs: 'gateway',
    }),
    buildRequest(at, 'POST /invites', {
      actor: 'owner',
      body: { email },
      saveAs: 'invite',
    }),
    buildRequest(at, 'POST /auth/code/request', { body: { email } }),
    { at, kind: 'readCode', recipient: email, saveAs: 'code' },
    buildRequest(at, 'POST /auth/code/verify', {
      body: { email, code: '{{code}}' },
      saveAs: 'grant',
    }),
    buildRequest(at, 'POST /auth/signup', {
      body: {
        name,
        signupToken: '{{grant/signupToken}}',
        inviteId: getIdReference('invite'),
      },
      saveAs: 'technician',
    }),
    buildRequest(at, 'PUT /me/password', {
      actor: 'technician',
      body: { newPassword: password },
    }),
  ];
}

export function buildTrapCreation(
  at: Date,
  trap: Omit<DemoTrap, 'lat' | 'lng'> & Partial<DemoTrap>
): Step {
  const { type, customerName, siteName, ...fields } = trap;
  return buildRequest(at, 'POST /traps', {
    actor: 'owner',
    body: {
      ...fields,
      typeId: `{{trapTypes/items/${type.name}/id}}`,
      customerId: getIdReference(customerName),
      siteId: siteName && getIdReference(siteName),
    },
    saveAs: trap.label,
  });
}

function buildCustomerSteps(
  at: Date,
  { details, areas, traps }: DemoCustomer
): Step[] {
  const customerId = getIdReference(details.name);
  const sites = areas.flatMap(({ site }) => site ?? []);
  return [
    buildRequest(at, 'POST /customers', {
      actor: 'owner',
      body: details,
      saveAs: details.name,
    }),
    ...sites.map(site =>
      buildRequest(at, 'POST /sites', {
        actor: 'owner',
        body: { ...site, customerId },
        saveAs: site.name,
      })
    ),
    ...traps.map(trap => buildTrapCreation(at, trap)),
  ];
}

/** The company, its team, and every customer, site and placed trap. */
export function buildSetUpSteps(at: Date): Step[] {
  return [
    ...buildAccountSteps(at),
    buildRequest(at, 'POST /trap-types', {
      actor: 'owner',
      body: XIGNAL_TRAP_TYPE,
    }),
    buildRequest(at, 'GET /trap-types', {
      actor: 'owner',
      saveAs: 'trapTypes',
    }),
    ...DEMO_CUSTOMERS.flatMap(customer => buildCustomerSteps(at, customer)),
  ];
}
