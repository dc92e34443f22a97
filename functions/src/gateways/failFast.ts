import { PushDeclined, type PushSender } from './push';

const SILENCES_UNTIL_DOWN = 10;

/**
 * While a service is down, one push at a time finds out whether it is back, and the others fail at
 * once. Waiting for their time-outs would fill the instances that the other platform needs too.
 */
export function failingFast(sender: PushSender): PushSender {
  let silencesInARow = 0;
  let underWay = 0;
  return {
    async send(token, notification) {
      if (silencesInARow >= SILENCES_UNTIL_DOWN && underWay > 0)
        throw new Error('The push service is down');
      underWay += 1;
      try {
        const delivery = await sender.send(token, notification);
        silencesInARow = 0;
        return delivery;
      } catch (error) {
        silencesInARow = error instanceof PushDeclined ? 0 : silencesInARow + 1;
        throw error;
      } finally {
        underWay -= 1;
      }
    },
  };
}
