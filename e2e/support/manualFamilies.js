// Options of `seedFamily` for the pictures in docs/images.

// A past date, because the server clamps `loggedAt` to its own clock.
const MONTH = '2026-10';
const TODAY = 22;

const getLocalDate = (dayOfMonth, time) =>
  new Date(`${MONTH}-${String(dayOfMonth).padStart(2, '0')}T${time}`);

export const DEVICE_TIME = getLocalDate(TODAY, '18:12');
export const REDEMPTION_TIME = getLocalDate(17, '18:30');

const DEPOSITS = [
  { title: 'Wake up on time', points: 15, icon: '⏰', dailyLimit: 1 },
  { title: 'Tidy room', points: 10, icon: '🧸' },
  { title: 'Read for 20 minutes', points: 10, icon: '📚' },
];
const FEES = [
  { title: 'Shouting', points: -5, icon: '📢' },
  { title: 'Too much screen', points: -10, icon: '📺' },
  { title: 'Late to bed', points: -5, icon: '🌙' },
];
const REWARDS = [
  { title: 'Tablet time', cost: 30, icon: '📱' },
  { title: 'Ice cream', cost: 60, icon: '🍦' },
  { title: 'Movie night', cost: 120, icon: '🎬' },
  { title: 'Zoo trip', cost: 400, icon: '🦁' },
  { title: 'New scooter', cost: 900, icon: '🛴' },
];

// The time of each card on a day. The history cycles through these days.
const DAY_PATTERNS = [
  { 'Wake up on time': '07:02', 'Tidy room': '16:40', Shouting: '17:25' },
  { 'Wake up on time': '06:55', 'Read for 20 minutes': '19:10' },
  { 'Tidy room': '10:15', 'Too much screen': '15:30', 'Read for 20 minutes': '18:45' },
  { 'Wake up on time': '07:05', 'Tidy room': '17:20', 'Read for 20 minutes': '19:00' },
  { 'Wake up on time': '06:58' },
];

function buildDayEntries(dayOfMonth) {
  const timesByCard = DAY_PATTERNS[(dayOfMonth - 1) % DAY_PATTERNS.length];
  return Object.entries(timesByCard).map(([card, time]) => ({
    card,
    loggedAt: getLocalDate(dayOfMonth, time),
  }));
}

const PAST_DAYS = Array.from({ length: TODAY - 1 }, (_, index) => index + 1);

export const PHONE_FAMILY = {
  name: 'The Parkers',
  deviceLabel: 'Mum',
  children: [{ goal: 'Zoo trip' }],
  cards: [...DEPOSITS, ...FEES],
  rewards: REWARDS,
  settledEntries: PAST_DAYS.flatMap(buildDayEntries),
  entries: [
    { card: 'Read for 20 minutes', loggedAt: getLocalDate(TODAY, '16:20') },
    { card: 'Shouting', loggedAt: getLocalDate(TODAY, '17:35') },
  ],
};

export const TABLET_FAMILY = {
  name: 'The Parkers',
  children: [{ name: 'Mia', goal: 'Zoo trip' }, { name: 'Leo' }, { name: 'Ava', icon: '🐸' }],
  cards: [
    ...DEPOSITS,
    { title: 'Brush teeth', points: 5, icon: '🪥', dailyLimit: 2 },
    { title: 'Eat vegetables', points: 5, icon: '🥦' },
    { title: 'Be kind', points: 10, icon: '💛' },
    { title: 'Pack school bag', points: 5, icon: '🎒' },
    { title: 'Piano practice', points: 15, icon: '🎹' },
    { title: 'Feed the dog', points: 5, icon: '🐶' },
    { title: 'Put laundry away', points: 10, icon: '🧺' },
    { title: 'Bath without fuss', points: 5, icon: '🛁' },
    { title: 'Water the plants', points: 5, icon: '🌱' },
    ...FEES,
  ],
  rewards: REWARDS,
  settledEntries: [{ title: 'Starting points', points: 285, loggedAt: getLocalDate(1, '09:00') }],
  entries: [
    { child: 'Mia', card: 'Wake up on time', loggedAt: getLocalDate(TODAY, '07:02') },
    { child: 'Mia', card: 'Brush teeth', loggedAt: getLocalDate(TODAY, '07:30') },
    { child: 'Mia', card: 'Shouting', loggedAt: getLocalDate(TODAY, '15:45') },
    { child: 'Leo', card: 'Piano practice', loggedAt: getLocalDate(TODAY, '16:10') },
    { child: 'Ava', card: 'Eat vegetables', loggedAt: getLocalDate(TODAY, '17:48') },
  ],
};
