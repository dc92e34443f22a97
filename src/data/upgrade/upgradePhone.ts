import { loadPhoneState, savePhoneState } from '../storage/phoneState';
import { joinLines } from '../storage/seal';
import { KEY_PREFIX, type Storage } from '../storage/storage';
import { subjectsIn, upgradedCacheRow, upgradedOutbox, upgradedPhoneState } from './format1Rows';

const FORMAT_1_PREFIX = 'chorelark/v1';

/** One row at a time, as Android's 6 MB could not hold a full cache twice. */
async function convertRows(
  storage: Storage,
  kind: string,
  convert: (restOfKey: string, row: string) => Promise<void>,
): Promise<void> {
  const prefix = `${FORMAT_1_PREFIX}/${kind}`;
  const keys = await storage.getAllKeys().catch(() => []);
  for (const key of keys.filter((one) => one.startsWith(prefix))) {
    try {
      await convert(key.slice(prefix.length), (await storage.getItem(key)) ?? '');
      await storage.removeItem(key);
    } catch {
      // As on a full disk. The row stays, and is tried again at the next start.
    }
  }
}

/** Converts what format 1 left on the phone. */
export async function upgradePhone(storage: Storage): Promise<void> {
  const subjects = new Map<string, string>();

  await convertRows(storage, 'cache/', async (restOfKey, row) => {
    const [uid, ...source] = restOfKey.split('/');
    const upgraded = upgradedCacheRow(source.join('/'), row);
    if (!upgraded) return;
    for (const [id, subject] of subjectsIn(row)) subjects.set(id, subject);
    // Without room it is dropped, which makes room for the outbox.
    await storage
      .setItem(`${KEY_PREFIX}/cache/${uid}/${upgraded.key}`, upgraded.row)
      .catch(() => undefined);
  });

  await convertRows(storage, 'outbox/', async (uid, row) => {
    const key = `${KEY_PREFIX}/outbox/${uid}`;
    // If an earlier try failed, newer commands may be waiting already.
    const newer = (await storage.getItem(key)) ?? '';
    await storage.setItem(key, joinLines([upgradedOutbox(row, subjects), newer]));
  });

  await convertRows(storage, 'phone', async (_restOfKey, row) =>
    savePhoneState(storage, { ...(await loadPhoneState(storage)), ...upgradedPhoneState(row) }),
  );
}
