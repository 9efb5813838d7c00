export const CATEGORIES = [
  { token: 'category:games', name: 'Games' },
  { token: 'category:entertainment', name: 'Entertainment' },
  { token: 'category:social', name: 'Social' },
];

/** iOS keeps Phone and Messages out of category shields, through its own Always Allowed list. */
export const APPS: { token: string; name: string; color: string; category?: string }[] = [
  { token: 'app:blocks', name: 'Blocks', color: '#7c3aed', category: 'category:games' },
  { token: 'app:videos', name: 'Videos', color: '#c62b2b', category: 'category:entertainment' },
  { token: 'app:chatter', name: 'Chatter', color: '#be2f7b', category: 'category:social' },
  { token: 'app:sums', name: 'Sums', color: '#2665c6' },
  { token: 'app:phone', name: 'Phone', color: '#218531' },
  { token: 'app:messages', name: 'Messages', color: '#218531' },
];
