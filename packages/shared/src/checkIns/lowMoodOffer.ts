/** The words of Home's offer of help. Each title belongs to a LowMoodPattern. */
export const LOW_MOOD_OFFER = {
  titles: {
    sustained: 'These weeks have been hard',
    acute: 'These days have been very hard',
  },
  /** earlyMessage replaces laterMessage for this many months after the death. */
  earlyMonthCount: 3,
  earlyMessage: 'That is to be expected so soon. You still deserve help with it.',
  laterMessage: 'It is a lot to bear by yourself. Would you tell someone?',
} as const;
