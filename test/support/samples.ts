import { countWords } from '@lamplit/core';

const THINGS = [
  'lamp',
  'kettle',
  'window',
  'garden',
  'river',
  'basket',
  'ladder',
  'meadow',
  'candle',
  'harbour',
  'orchard',
  'bridge',
];

export const samplePassages = (cell) =>
  THINGS.map((thing) => {
    const text = `We are glad of the old ${thing} this morning.`;
    return {
      id: `${cell.faith}.${thing}.${cell.difficulty}.${cell.language}`,
      faith: cell.faith,
      language: cell.language,
      difficulty: cell.difficulty,
      title: `The ${thing}`,
      text,
      sourceRef: 'Samples 1',
      wordCount: countWords(text),
      kind: 'prayer',
      credit: 'Lamplit',
    };
  });

export const sampleAttempt = (id, more = {}) => ({
  id,
  passageId: 'lamp',
  title: 'The lamp',
  sourceRef: '',
  startedAt: '2027-01-13T16:00:00.000Z',
  durationSec: 9,
  matchPct: 100,
  passed: true,
  approvedByParent: false,
  quizScore: null,
  quizSkipped: null,
  rewardMinutes: null,
  ...more,
});

export const sampleSession = (token = 'first') => ({
  token,
  refreshToken: `${token}-refresh`,
  account: {
    id: 'account',
    email: 'parent@example.com',
    createdAt: '2027-01-01T00:00:00.000Z',
    subscriptionStatus: 'trial',
    trialEndsAt: null,
    causeId: null,
    hasPassword: true,
  },
});
