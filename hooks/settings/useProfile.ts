import { useSession } from '@/hooks/auth/useSession';
import { updateCompany } from '@/services/company.service';
import { updateCurrentUser } from '@/services/user.service';
import { membersStore } from '@/stores/resourceStores';
import { putProfile } from '@/stores/sessionStore';
import type { UpdateCompanyRequest, UpdateUserRequest } from '@/types/api';

async function saveUser(request: UpdateUserRequest): Promise<void> {
  const user = await updateCurrentUser(request);
  putProfile({ user });
  const { id, role, name, email, emailAlerts, alertEmail } = user;
  membersStore.putRecords([{ id, role, name, email, emailAlerts, alertEmail }]);
}

async function saveCompany(request: UpdateCompanyRequest): Promise<void> {
  putProfile({ company: await updateCompany(request) });
}

/** The signed-in user and company, and the calls that change them. */
export function useProfile() {
  return { ...useSession(), saveUser, saveCompany };
}
