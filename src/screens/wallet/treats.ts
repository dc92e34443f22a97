/** Pictures for things to save up for. */
export const treatPictures = '🧸 🎮 🛴 🚲 ⚽ 🎨 📚 🎧 📱 👟 🎁 🎬 🍦 🍕 🌙 🎲 🦁'.split(' ');

/** Rewards to start from. Prices in money differ too much from place to place to suggest. */
export const rewardIdeas = [
  { name: 'film', picture: '🎬', points: '20' },
  { name: 'iceCream', picture: '🍦', points: '30' },
  { name: 'screenTime', picture: '🎮', points: '30' },
  { name: 'dinner', picture: '🍕', points: '40' },
  { name: 'stayUp', picture: '🌙', points: '60' },
  { name: 'dayOut', picture: '🦁', points: '400' },
] as const;
