import { loadPhoneState, savePhoneState } from '../storage/phoneState';
import { joinLines } from '../storage/seal';
import { KEY_PREFIX, type Storage } from '../storage/storage';
import { upgradedCacheRow, upgradedOutbox, upgradedPhoneState } from './format1Rows';

const FORMAT_1_PREFIX = 'chorelark/v1';

async function upgradeRow(storage: Storage, oldKey: string): Promise<void> {
  const row = (await storage.getItem(oldKey)) ?? '';
  const [kind, uid, ...source] = oldKey.slice(FORMAT_1_PREFIX.length + 1).split('/');

  if (kind === 'cache') {
    const upgraded = upgradedCacheRow(source.join('/'), row);
    if (upgraded) await storage.setItem(`${KEY_PREFIX}/cache/${uid}/${upgraded.key}`, upgraded.row);
  } else if (kind === 'outbox') {
    // If an earlier try failed, as on a full disk, newer commands may be waiting already.
    const key = `${KEY_PREFIX}/outbox/${uid}`;
    await storage.setItem(
      key,
      joinLines([upgradedOutbox(row), (await storage.getItem(key)) ?? '']),
    );
  } else {
    await savePhoneState(storage, {
      ...(await loadPhoneState(storage)),
      ...upgradedPhoneState(row),
    });
  }
  await storage.removeItem(oldKey);
}

/** Converts what format 1 left on the phone. A row that fails is tried again at the next start. */
export async function upgradePhone(storage: Storage): Promise<void> {
  const keys = await storage.getAllKeys().catch(() => []);
  // One at a time, as Android's 6 MB could not hold a full cache twice.
  for (const key of keys.filter((one) => one.startsWith(`${FORMAT_1_PREFIX}/`))) {
    await upgradeRow(storage, key).catch(() => undefined);
  }
}
