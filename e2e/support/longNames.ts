import type { TestBackend } from '@/dev/backend/testBackend';
import type { Site } from '@/types/api';

/** A new company whose names are all long, with one activated trap. */
export async function createLongNamesAccount(backend: TestBackend) {
  const account = await backend.signUp({
    name: 'Alexandria Featherstonehaugh-Cholmondeley',
    email:
      'alexandria.featherstonehaugh-cholmondeley@environmental-services.example',
    companyName:
      'Gloucestershire and Herefordshire Environmental Services Limited',
  });
  const customer = await account.createCustomer({
    name: 'The Royal Wolverhampton Wholesale Confectionery and Provisions Company',
    contactName: 'Bartholomew Wolfeschlegelsteinhausen',
    phone: '+44 117 496 0000',
    email:
      'facilities.management.department@royal-wolverhampton-wholesale.example',
    addressText:
      'Unit 14b, Llanfairpwllgwyngyll Industrial Estate, Old Wolverhampton Road, Staffordshire WV10 9ZZ',
  });
  const site = await account.api.post<Site>('/sites', {
    customerId: customer.id,
    name: 'Temperature-controlled distribution warehouse, north extension',
  });
  const trap = await account.createTrap({
    customerId: customer.id,
    siteId: site.id,
    typeName: 'CO₂ self-resetting trap',
    label: 'WAREHOUSE-NORTH-MEZZANINE-0147',
    locationNote:
      'Behind the third pallet rack from the fire exit, under the cable tray next to the sprinkler valve',
  });
  await account.postEvent({ hardwareId: trap.hardwareId });
  return { ...account, customer, site, trap };
}
