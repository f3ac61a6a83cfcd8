import type { WeekItem } from '../../records';

interface WeekIdea {
  text: string;
  smallerText: string;
  valueLabel: string;
}

interface WeekSlot {
  title: string;
  prompt: string;
  /** The value that her own words are filed under, unless she chooses another. */
  valueLabel: string;
  ideas: readonly WeekIdea[];
}

export const WEEK_SLOTS: Record<WeekItem['id'], WeekSlot> = {
  selfCare: {
    title: 'Looking after myself',
    prompt: 'What is one thing your body needs this week?',
    valueLabel: 'Health',
    ideas: [
      {
        text: 'Cook myself one hot meal',
        smallerText: 'Heat up something to eat',
        valueLabel: 'Health',
      },
      {
        text: 'Get half an hour of fresh air',
        smallerText: 'Sit by an open window',
        valueLabel: 'Health',
      },
      {
        text: 'Put clean sheets on the bed',
        smallerText: 'Change my pillowcase',
        valueLabel: 'Health',
      },
      {
        text: 'Book the check-up I have put off',
        smallerText: 'Find the number for a check-up',
        valueLabel: 'Health',
      },
    ],
  },
  contact: {
    title: 'One other person',
    prompt: 'Who would you like to see or hear from this week?',
    valueLabel: 'Friendship',
    ideas: [
      { text: 'Ring a friend', smallerText: 'Send a friend one line', valueLabel: 'Friendship' },
      {
        text: 'Eat with someone in the family',
        smallerText: 'Answer one message from family',
        valueLabel: 'Family',
      },
      {
        text: 'Stop and talk to a neighbour',
        smallerText: 'Say hello to a neighbour',
        valueLabel: 'Community',
      },
      {
        text: 'Go to a group, just once',
        smallerText: 'Find out when a group meets',
        valueLabel: 'Community',
      },
    ],
  },
  personal: {
    title: 'Something of my own',
    prompt: 'What did you once enjoy, or always mean to try?',
    valueLabel: 'Growth',
    ideas: [
      { text: 'Start a book that I chose', smallerText: 'Read one page', valueLabel: 'Growth' },
      {
        text: 'Make or mend something',
        smallerText: 'Get out what I need to make something',
        valueLabel: 'Creativity',
      },
      { text: 'Plant something in a pot', smallerText: 'Water one plant', valueLabel: 'Nature' },
      {
        text: 'Go somewhere I have never been',
        smallerText: 'Go home by a different street',
        valueLabel: 'Independence',
      },
    ],
  },
};

export const WEEK_GUIDANCE = {
  introduction: 'Choose things small enough for a bad day. One is enough to start with.',
  review: 'That week is over, however it went. What next?',
};
