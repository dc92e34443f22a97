import * as Speech from 'expo-speech';

export async function readAloud(text: string): Promise<void> {
  // A second press would otherwise queue up behind the first.
  await Speech.stop();
  Speech.speak(text);
}
