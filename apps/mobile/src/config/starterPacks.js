import { SCHOOL_WEEKDAYS } from '../utils/weekdays';

function createDeposit(icon, title, points, schedule) {
  return { icon, title, points, kind: 'deposit', dailyLimit: 1, weekdays: [], ...schedule };
}

// Fees have a daily limit too, so that one hard day cannot empty the jar.
function createFee(icon, title, points, { dailyLimit }) {
  return { icon, title, points, kind: 'fee', dailyLimit, weekdays: [] };
}

function createReward(icon, title, cost) {
  return { icon, title, cost };
}

// Siblings share one row for each title, so a title that is in several packs is defined once.
const BRUSH_TEETH = createDeposit('🪥', 'Brush teeth', 5, { dailyLimit: 2 });
const BE_KIND = createDeposit('💛', 'Be kind', 5, { dailyLimit: 3 });
const TIDY_ROOM = createDeposit('🧹', 'Tidy room', 10);
const MAKE_BED = createDeposit('🛏️', 'Make the bed', 5);
const WAKE_UP = createDeposit('⏰', 'Wake up on time', 10, { weekdays: SCHOOL_WEEKDAYS });
const HOMEWORK = createDeposit('📝', 'Finish homework', 15, { weekdays: SCHOOL_WEEKDAYS });
const UNKIND_WORDS = createFee('💬', 'Unkind words', 5, { dailyLimit: 2 });
const TOO_MUCH_SCREEN = createFee('📵', 'Too much screen', 10, { dailyLimit: 1 });
const ICE_CREAM = createReward('🍦', 'Ice cream', 80);
const FILM_NIGHT = createReward('🍿', 'Pick the family film', 120);

/** No reward costs more than two thirds of the points that its pack's deposits offer in a week. */
export const STARTER_PACKS = [
  {
    ageRange: '3–5',
    icon: '🧸',
    cards: [
      BRUSH_TEETH,
      createDeposit('👕', 'Get dressed', 5),
      createDeposit('🧸', 'Put toys away', 5, { dailyLimit: 2 }),
      createDeposit('🧼', 'Wash hands', 2, { dailyLimit: 3 }),
      createDeposit('👂', 'Good listening', 5, { dailyLimit: 2 }),
      BE_KIND,
      createDeposit('🌙', 'Calm bedtime', 10),
      createFee('✋', 'Hitting or pushing', 5, { dailyLimit: 2 }),
    ],
    rewards: [
      createReward('⭐', 'A shiny sticker', 20),
      createReward('📖', 'Extra bedtime story', 40),
      ICE_CREAM,
      createReward('🧁', 'Bake together', 140),
      createReward('🎠', 'Soft play trip', 250),
    ],
  },
  {
    ageRange: '6–8',
    icon: '🎒',
    cards: [
      BRUSH_TEETH,
      MAKE_BED,
      createDeposit('📚', 'Read for 15 minutes', 10),
      TIDY_ROOM,
      createDeposit('🍽️', 'Set the table', 5),
      BE_KIND,
      createDeposit('🎒', 'Ready for school', 10, { weekdays: SCHOOL_WEEKDAYS }),
      createFee('📢', 'Shouting', 5, { dailyLimit: 2 }),
      createFee('🦉', 'Late to bed', 5, { dailyLimit: 1 }),
    ],
    rewards: [
      createReward('📱', 'Tablet time', 30),
      ICE_CREAM,
      FILM_NIGHT,
      createReward('🎁', 'A small toy', 200),
      createReward('🏊', 'Swimming trip', 280),
    ],
  },
  {
    ageRange: '9–12',
    icon: '🛹',
    cards: [
      TIDY_ROOM,
      MAKE_BED,
      createDeposit('📕', 'Read a chapter', 10),
      createDeposit('🎹', 'Practise a skill', 10),
      createDeposit('🧽', 'Help wash up', 10),
      BE_KIND,
      WAKE_UP,
      HOMEWORK,
      UNKIND_WORDS,
      TOO_MUCH_SCREEN,
    ],
    rewards: [
      createReward('🎮', '30 minutes of gaming', 40),
      createReward('🌟', 'Stay up a bit later', 80),
      FILM_NIGHT,
      createReward('⛺', 'A sleepover', 250),
      createReward('🎳', 'Bowling trip', 320),
    ],
  },
  {
    ageRange: '13+',
    icon: '🎧',
    cards: [
      TIDY_ROOM,
      createDeposit('🏃', 'Get some exercise', 10),
      createDeposit('🧺', 'Do the laundry', 15),
      createDeposit('🍳', 'Cook a meal', 25),
      createDeposit('🔌', 'Phone away at night', 10),
      WAKE_UP,
      HOMEWORK,
      createFee('🚪', 'Home late', 10, { dailyLimit: 1 }),
      UNKIND_WORDS,
    ],
    rewards: [
      createReward('💻', 'An extra hour online', 60),
      createReward('😴', 'A day off chores', 120),
      createReward('🍕', 'Choose the takeaway', 200),
      createReward('💰', 'Extra pocket money', 280),
      createReward('🎬', 'Cinema with friends', 350),
    ],
  },
];
