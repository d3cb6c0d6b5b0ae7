const MOOD_LABELS = ['Awful', 'Low', 'Okay', 'Good', 'Great'];

export const MOODS = [1, 2, 3, 4, 5];

export function getMoodLabel(mood) {
  return MOOD_LABELS[mood - 1];
}
