export const EMERGENCY_SIGNS_TEXT =
  'Chest pain, fainting or fighting for breath? A drooping face, sudden weakness or slurred speech? Call your emergency number now.';
