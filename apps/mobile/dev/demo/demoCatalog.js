const SCHOOL_DAYS = [1, 2, 3, 4, 5];

export const DEMO_CHILDREN = [
  { name: 'Maya', icon: '🦊', color: 'peach', goal: 'New bike' },
  { name: 'Leo', icon: '🐼', color: 'sky', goal: 'Zoo trip' },
  { name: 'Ava', icon: '🦄', color: 'lilac', goal: 'Zoo trip' },
];

// `frequency` is the probability that a child logs the card on a day when it applies.
export const DEMO_CARDS = [
  {
    title: 'Wake up on time',
    icon: '⏰',
    points: 3,
    dailyLimit: 1,
    weekdays: SCHOOL_DAYS,
    frequency: 0.75,
  },
  { title: 'Brush teeth', icon: '🪥', points: 1, dailyLimit: 2, frequency: 0.9 },
  { title: 'Tidy room', icon: '🧸', points: 3, dailyLimit: 1, frequency: 0.4 },
  {
    title: 'Read for 20 minutes',
    icon: '📚',
    points: 4,
    dailyLimit: 1,
    childNames: ['Maya', 'Leo'],
    frequency: 0.7,
  },
  {
    title: 'Homework done',
    icon: '✏️',
    points: 5,
    dailyLimit: 1,
    weekdays: [1, 2, 3, 4],
    childNames: ['Maya', 'Leo'],
    frequency: 0.85,
  },
  {
    title: 'Piano practice',
    icon: '🎹',
    points: 5,
    dailyLimit: 1,
    weekdays: [2, 4, 6],
    childNames: ['Maya'],
    frequency: 0.8,
  },
  {
    title: 'Feed the dog',
    icon: '🐶',
    points: 2,
    dailyLimit: 1,
    childNames: ['Leo'],
    frequency: 0.6,
  },
  {
    title: 'Get dressed by myself',
    icon: '👕',
    points: 2,
    dailyLimit: 1,
    childNames: ['Ava'],
    frequency: 0.7,
  },
  { title: 'Be kind', icon: '💛', points: 2, frequency: 0.3 },
  { title: 'Shouting', icon: '📢', points: -2, frequency: 0.15 },
  {
    title: 'Too much screen',
    icon: '📺',
    points: -5,
    childNames: ['Maya', 'Leo'],
    frequency: 0.08,
  },
  { title: 'Late to bed', icon: '🌙', points: -3, frequency: 0.1 },
];

export const DEMO_REWARDS = [
  { title: 'Extra bedtime story', icon: '📖', cost: 15, childNames: ['Ava'] },
  { title: 'Tablet time', icon: '📱', cost: 30 },
  { title: 'Ice cream', icon: '🍦', cost: 60 },
  { title: 'Movie night', icon: '🎬', cost: 120 },
  { title: 'Zoo trip', icon: '🦁', cost: 400 },
  { title: 'New scooter', icon: '🛴', cost: 700, childNames: ['Leo'] },
  { title: 'New bike', icon: '🚲', cost: 1500, childNames: ['Maya'] },
];
