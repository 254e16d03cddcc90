export interface Starter {
  /** Stored on users' phones, so a released key is never renamed or reused. */
  starterKey: string;
  name: string;
  /** A MaterialCommunityIcons glyph name. */
  icon: string;
  categories: { name: string; weight: number }[];
}

/** In display order. In every category a higher rating is better. */
export const STARTERS: Starter[] = [
  {
    starterKey: 'restaurants',
    name: 'Restaurants',
    icon: 'silverware-fork-knife',
    categories: [
      { name: 'Food', weight: 5 },
      { name: 'Value', weight: 4 },
      { name: 'Service', weight: 3 },
      { name: 'Atmosphere', weight: 3 },
      { name: 'Menu choice', weight: 1 },
    ],
  },
  {
    starterKey: 'films',
    name: 'Films',
    icon: 'movie-open-outline',
    categories: [
      { name: 'Story', weight: 5 },
      { name: 'Lasting impact', weight: 4 },
      { name: 'Acting', weight: 4 },
      { name: 'Visuals', weight: 3 },
      { name: 'Sound', weight: 2 },
      { name: 'Rewatchability', weight: 2 },
    ],
  },
  {
    starterKey: 'next-home',
    name: 'Next home',
    icon: 'home-outline',
    categories: [
      { name: 'Affordability', weight: 5 },
      { name: 'Location', weight: 5 },
      { name: 'Space', weight: 4 },
      { name: 'Condition', weight: 3 },
      { name: 'Quiet', weight: 3 },
      { name: 'Daylight', weight: 2 },
    ],
  },
  {
    starterKey: 'job-offers',
    name: 'Job offers',
    icon: 'briefcase-outline',
    categories: [
      { name: 'Daily work', weight: 5 },
      { name: 'Pay', weight: 4 },
      { name: 'Team', weight: 4 },
      { name: 'Work-life fit', weight: 4 },
      { name: 'Growth', weight: 3 },
      { name: 'Stability', weight: 2 },
    ],
  },
  {
    starterKey: 'trip-ideas',
    name: 'Trip ideas',
    icon: 'airplane',
    categories: [
      { name: 'Things to do', weight: 5 },
      { name: 'Affordability', weight: 4 },
      { name: 'Ease of travel', weight: 3 },
      { name: 'Weather', weight: 3 },
      { name: 'Safety', weight: 3 },
      { name: 'Food', weight: 2 },
    ],
  },
  {
    starterKey: 'wine-night',
    name: 'Wine night',
    icon: 'glass-wine',
    categories: [
      { name: 'Flavor', weight: 5 },
      { name: 'Balance', weight: 4 },
      { name: 'Aroma', weight: 3 },
      { name: 'Finish', weight: 3 },
      { name: 'Value', weight: 2 },
    ],
  },
  {
    starterKey: 'hackathon',
    name: 'Hackathon',
    icon: 'code-braces',
    categories: [
      { name: 'Working demo', weight: 5 },
      { name: 'Usefulness', weight: 4 },
      { name: 'Originality', weight: 4 },
      { name: 'Engineering', weight: 3 },
      { name: 'Pitch', weight: 2 },
    ],
  },
  {
    starterKey: 'book-club',
    name: 'Book club',
    icon: 'book-open-page-variant-outline',
    categories: [
      { name: 'Writing', weight: 5 },
      { name: 'Characters', weight: 4 },
      { name: 'Plot', weight: 4 },
      { name: 'Ideas', weight: 3 },
      { name: 'Talking points', weight: 2 },
    ],
  },
  {
    starterKey: 'video-games',
    name: 'Video games',
    icon: 'gamepad-variant-outline',
    categories: [
      { name: 'Fun', weight: 5 },
      { name: 'Controls', weight: 4 },
      { name: 'World', weight: 3 },
      { name: 'Art and sound', weight: 3 },
      { name: 'Replay value', weight: 2 },
    ],
  },
  {
    starterKey: 'board-games',
    name: 'Board games',
    icon: 'dice-multiple-outline',
    categories: [
      { name: 'Fun', weight: 5 },
      { name: 'Replay value', weight: 4 },
      { name: 'Depth', weight: 3 },
      { name: 'Easy to learn', weight: 3 },
      { name: 'Pace', weight: 3 },
      { name: 'Components', weight: 1 },
    ],
  },
  {
    starterKey: 'big-purchase',
    name: 'Big purchase',
    icon: 'shopping-outline',
    categories: [
      { name: 'Fits my needs', weight: 5 },
      { name: 'Value', weight: 4 },
      { name: 'Durability', weight: 4 },
      { name: 'Ease of use', weight: 3 },
      { name: 'Repairability', weight: 2 },
      { name: 'Looks', weight: 2 },
    ],
  },
  {
    starterKey: 'pick-a-name',
    name: 'Pick a name',
    icon: 'tag-text-outline',
    categories: [
      { name: 'Feels right', weight: 5 },
      { name: 'Sound', weight: 4 },
      { name: 'Meaning', weight: 3 },
      { name: 'Easy to spell', weight: 3 },
      { name: 'Ages well', weight: 3 },
      { name: 'Stands out', weight: 2 },
    ],
  },
];
