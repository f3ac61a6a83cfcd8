/** `label` is a choice in the user's own voice. `title` heads the pieces that presume it. */
export const CIRCUMSTANCES = [
  { id: 'laterLife', title: 'Later life', label: 'I am in later life' },
  { id: 'longIllness', title: 'A long illness', label: 'It was a long illness, or dementia' },
  { id: 'suddenDeath', title: 'A sudden death', label: 'It was sudden, or from drink or drugs' },
  { id: 'suicide', title: 'After a suicide', label: 'My partner died by suicide' },
  { id: 'children', title: 'Children', label: 'I have children at home' },
  { id: 'work', title: 'Work', label: 'I have a job' },
  {
    id: 'unmarried',
    title: 'Not married, or same-sex',
    label: 'We were not married, or were a same-sex couple',
  },
  {
    id: 'familyAndCustom',
    title: 'Family and custom',
    label: 'Family or custom expects a lot of me',
  },
] as const;

export type CircumstanceId = (typeof CIRCUMSTANCES)[number]['id'];
