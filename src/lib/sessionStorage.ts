import type { Device } from '../types/device';
import { ProfileSchema, type Profile } from '../types/stored';
import { ownerTagOf } from './ownerTag';
import { SAVED_COPY_PREFIX, type SavedCopy } from './savedCopy';
import { createQueue, ignore } from './tasks';
import type { Vault } from './vault';
import { packStored, unpackStored } from './versioned';

const TOKEN_NAME = 'refresh-token';
const PROFILE_NAME = 'profile';

const companyName = (profile: Profile) => `company.${ownerTagOf(profile)}`;

/** What lets a session outlive the app. Where storing fails, the session goes on and the next start asks to sign in. */
export function createSessionStorage({ secrets, documents }: Device, vault: Vault) {
  const inOrder = createQueue();
  const change = (task: () => Promise<unknown>) => inOrder(task).then(ignore, ignore);
  const writeProfile = (profile: Profile) => vault.write(PROFILE_NAME, packStored(profile));

  async function load(): Promise<{ refreshToken: string; profile: Profile } | undefined> {
    const [refreshToken, text] = await Promise.all([secrets.get(TOKEN_NAME), vault.read(PROFILE_NAME)]);
    // iOS keeps the token through a reinstall, and not the profile.
    return refreshToken && text ? { refreshToken, profile: unpackStored(ProfileSchema, text) } : undefined;
  }

  return {
    load: () => load().catch(ignore),

    // In this order a profile never stands beside another user's token, even where the last wipe failed.
    begin: (refreshToken: string, profile: Profile) =>
      change(async () => {
        await vault.remove([PROFILE_NAME]);
        await secrets.set(TOKEN_NAME, refreshToken);
        await writeProfile(profile);
      }),

    renew: (refreshToken: string, profile: Profile, savedCopy: SavedCopy) =>
      change(async () => {
        await secrets.set(TOKEN_NAME, refreshToken);
        await savedCopy.writePrecious(() => writeProfile(profile));
      }),

    loadCompany: (profile: Profile) => secrets.get(companyName(profile)).catch(() => null),
    saveCompany: (profile: Profile, companyId: string) => change(() => secrets.set(companyName(profile), companyId)),

    /** Everything but drafts. One part failing does not spare the others. */
    wipe: () =>
      change(() =>
        Promise.allSettled([
          secrets.remove(TOKEN_NAME),
          vault.remove([PROFILE_NAME]),
          vault.list(SAVED_COPY_PREFIX).then(vault.remove),
          documents.clear(),
        ]),
      ),
  };
}
