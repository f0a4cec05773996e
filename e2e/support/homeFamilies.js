// Options of `seedFamily` for the pictures of Home and the settlement sheet.

const LONGEST_TITLE = 'W'.repeat(30);
const YESTERDAY = new Date(Date.now() - 24 * 60 * 60_000).toISOString();

const CARDS = [
  { title: 'Wake up on time', points: 15, icon: '⏰', dailyLimit: 1 },
  { title: 'Tidy room', points: 10, icon: '🧸' },
  { title: 'Read for 20 minutes', points: 10, icon: '📚' },
  { title: 'Shouting', points: -5, icon: '📢' },
  { title: 'Too much screen', points: -10, icon: '📺' },
  { title: 'Late to bed', points: -5, icon: '🌙' },
];
const REWARDS = [{ title: 'Zoo trip', cost: 200, icon: '🦁' }];

export const ONE_CHILD_FAMILY = {
  balance: 145,
  cards: CARDS,
  rewards: REWARDS,
  entries: [{ card: 'Wake up on time' }, { card: 'Shouting' }, { card: 'Tidy room' }],
};

export const THREE_CHILD_FAMILY = {
  name: 'The Parkers',
  children: [
    { name: 'Mia', icon: '🦊', balance: 145 },
    { name: 'Leo', icon: '🐼', balance: 80 },
    { name: 'Ava', icon: '🐸', balance: 35 },
  ],
  cards: [
    ...CARDS,
    { title: 'Brush teeth', points: 5, icon: '🪥', dailyLimit: 2 },
    { title: 'Be kind', points: 10, icon: '💛' },
    { title: 'Piano practice', points: 15, icon: '🎹' },
    { title: 'Eat vegetables', points: 5, icon: '🥦' },
    { title: 'Feed the dog', points: 5, icon: '🐶' },
  ],
  rewards: REWARDS,
  entries: [
    { card: 'Feed the dog', child: 'Leo', loggedAt: YESTERDAY },
    { card: 'Brush teeth', child: 'Mia' },
    ...Array(2).fill({ card: 'Wake up on time', child: 'Mia' }),
    ...Array(3).fill({ card: 'Be kind', child: 'Mia' }),
    { card: 'Shouting', child: 'Leo' },
    { card: 'Piano practice', child: 'Leo' },
    { title: 'Helped Gran', points: 20, child: 'Ava', note: 'Carried the shopping' },
  ],
};

export const LONG_TEXT_FAMILY = {
  name: 'W'.repeat(40),
  children: [{ name: 'W'.repeat(20), balance: 12_345 }, { name: 'Leo' }],
  cards: [
    { title: LONGEST_TITLE, points: 999, icon: '🏆' },
    { title: 'M'.repeat(30), points: -999, icon: '📺' },
  ],
  rewards: [{ title: LONGEST_TITLE, cost: 99_999, icon: '🚀' }],
  entries: Array(2).fill({ card: LONGEST_TITLE }),
};
