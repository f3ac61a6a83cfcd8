export const VALUE_LABELS: readonly string[] = [
  'Family',
  'Friendship',
  'Kindness',
  'Health',
  'Home',
  'Courage',
  'Growth',
  'Honesty',
  'Faith',
  'Nature',
  'Humour',
  'Creativity',
  'Community',
  'Independence',
];

export const EMOTION_LABELS: readonly string[] = [
  'Sadness',
  'Longing',
  'Loneliness',
  'Fear',
  'Anger',
  'Guilt',
  'Relief',
  'Numb',
  'Not sure',
];

/** The words for moods 1 to 5. */
export const MOOD_LABELS = ['Very hard', 'Hard', 'Getting by', 'All right', 'Good'] as const;
