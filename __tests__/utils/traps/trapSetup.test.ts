import { suggestSiteId } from '@/utils/traps/trapSetup';

const sites = [{ id: 'bakehouse' }, { id: 'shop' }];
const olderTrap = { siteId: 'shop', createdAt: '2027-01-01T09:00:00Z' };
const newerTrap = { siteId: 'bakehouse', createdAt: '2027-01-02T09:00:00Z' };

describe('suggestSiteId', () => {
  it('returns the only site without traps', () => {
    expect(suggestSiteId(sites, [newerTrap])).toBe('shop');
  });

  it('returns the site of the newest trap when every site has traps', () => {
    expect(suggestSiteId(sites, [newerTrap, olderTrap])).toBe('bakehouse');
  });

  it('returns null when several sites are equally likely', () => {
    expect(suggestSiteId(sites, [])).toBeNull();
  });
});
