import { Person } from '../../../dev/stage/person';
import { Phone } from './phone';

export async function openChat(person: Person, name = 'Everyone') {
  const phone = await Phone.of(person);
  await phone.press('Chats', name);
  await phone.control('Back');
  await phone.loaded();
  return phone;
}

export async function writeMessage(phone: Phone, text: string) {
  // A child first reads the safety reminder.
  if (phone.offers('Got it')) await phone.press('Got it');
  await phone.fill({ Message: text });
  await phone.press('Send');
}
