import { loadPhoneState } from '../../src/data/storage/phoneState';
import { readLines } from '../../src/data/storage/seal';
import { upgradePhone } from '../../src/data/upgrade/upgradePhone';
import { restoreFamily } from '../support/format1';
import { memoryStorage } from '../support/phone/memoryStorage';
import { Phone } from '../support/phone/phone';
import { parentAndChild, phoneStage } from '../support/scenes';

const stage = phoneStage();

const diskFull = () => Promise.reject(new Error('Disk full'));

test('a phone with a full disk starts signed in', async () => {
  const { jo, sam } = await parentAndChild(stage);
  const phone = await Phone.of(sam);
  phone.closeApp();
  await jo.saveChore([sam]);
  phone.storage.setItem = diskFull;
  await phone.restart();
  await phone.see('Feed the cat');
});

describe('a format 1 phone', () => {
  async function format1Storage() {
    const { jo, restorePhone } = await restoreFamily(stage);
    const storage = memoryStorage();
    await restorePhone(storage, 'parentPhone');
    const waiting = async () =>
      (await readLines(storage, `chorelark/v2/outbox/${jo.id}`))!.map(
        (line) => JSON.parse(line!).subject,
      );
    return { storage, waiting };
  }

  test('that first starts on a full disk is converted once there is room', async () => {
    const { storage, waiting } = await format1Storage();
    await upgradePhone({ ...storage, setItem: diskFull });
    await upgradePhone(storage);
    expect((await loadPhoneState(storage)).appearance).toBe('dark');
    expect(await waiting()).toHaveLength(5);
  });

  test('learns what each waiting command is about', async () => {
    const { storage, waiting } = await format1Storage();
    await upgradePhone(storage);
    expect(await waiting()).toEqual(['Fold the towels', 'Eggs', 'Bananas', 'Pasta', 'milk']);
  });
});
