export const NOT_EASED_PARTS = {
  myWeek: {
    title: 'My week',
    summary: 'Three small things to give the days some shape.',
    audioAsset: 'lesson_my_week',
  },
  avoidance: {
    title: 'Things I keep away from',
    summary: 'The drawer, the song, the street. Take one back in small steps.',
    audioAsset: 'lesson_small_steps',
  },
} as const;

export type NotEasedPartId = keyof typeof NOT_EASED_PARTS;

export const NOT_EASED_GUIDANCE = {
  introduction:
    'This is not for the early months. It is for when six months or more have gone by, and grief still stops you on most days.',
  earlyMonths:
    'From what you have told Linden, it is still early. Rest and company come first. This will be here later, if you ever need it.',
  treatment:
    'These steps are not treatment. A doctor can tell you about talking therapy made for grief that does not ease.',
  supervision: 'Please do not do this alone if any of these is true. Talk to a doctor first.',
};

export const SUPERVISION_REASONS: readonly string[] = [
  'You have thoughts of ending your life, or of hurting yourself.',
  'You have flashbacks or panic attacks, or times when nothing feels real.',
  'The death was violent or by suicide, or your partner hurt you.',
  'You need drink or pills to get through the day.',
  'You have heart trouble, or you cannot eat, sleep or care for those who need you.',
];
