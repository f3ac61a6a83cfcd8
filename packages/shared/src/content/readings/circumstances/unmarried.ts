import { ANY_MONTH, defineReading } from '../../declarations';

export const UNMARRIED_READINGS = [
  defineReading({
    id: 'notBeingCounted',
    title: 'Not counted as the widow',
    summary: 'When there was no wedding, or no welcome.',
    audioAsset: 'reading_not_being_counted',
    scene: { artwork: 'FlowersAndCards', tint: 'violet' },
    topicIds: ['circumstances'],
    suitableMonths: ANY_MONTH,
    circumstanceIds: ['unmarried'],
    loadDetails: () => ({
      body: `The form has a box for married and a box for single. The hospital asked for the next of kin, and looked past you. At the funeral, someone else was handed the cards.

Perhaps you never got round to a wedding, or never wanted one. Perhaps the law would not let you. Perhaps you had eight months, and were sure. Grief does not check the paperwork. You knew how {partner} took bad news, and which side to walk on. The word widow is yours if you want it.

There is a practical side, and it can't wait long. Your rights to a home, a pension or belongings depend on where you are. Don't assume that you have none. Ask an advice service soon, as claims have time limits. Keep anything that shows your life together.

When a loss is not seen, you miss out on the things that help, like the meals, the time off and being asked. So claim some. Hold your own gathering, with the people who knew you as a pair. Four round a table is enough. Sit at the head of it.`,
      nextIds: ['leftOut', 'havingToExplain', 'relativesClaimHome'],
      searchTerms: `
        we werent married, not married, never married, unmarried, am i a widow, not a real widow,
        do i count, just the girlfriend, my boyfriend died, fiance, fiancee, engaged, common law,
        de facto, cohabiting, lived together, live in partner, not next of kin, no rights,
        not recognised, his family shut me out, left out of the funeral, not in the obituary,
        separated, divorced, ex husband died, disenfranchised`,
    }),
  }),
  defineReading({
    id: 'havingToExplain',
    title: 'Having to explain who you were',
    summary: 'For a same-sex partner, or any love that people get wrong.',
    audioAsset: 'reading_having_to_explain',
    scene: { artwork: 'OneOpenEnvelope', tint: 'rose' },
    topicIds: ['circumstances'],
    suitableMonths: ANY_MONTH,
    circumstanceIds: ['unmarried'],
    loadDetails: () => ({
      body: `"And what were you to the person who died?"

You tell the bank. You tell the phone company. If {partner} was a woman, they guess wrong, and you must choose. Do you correct a stranger again, or let it pass and feel that you have rubbed something out? If you were not married, there is a small pause while they think less of it.

It is tiring to come out, or to plead your case, on the worst days of your life. And if few people knew about the two of you, there is hardly anyone to tell.

Get in first, with one line that never changes. "I am calling about my partner, who has died." Add the name, and the words you want them to say. Ask them to put it on the file.

Some days you will let it pass, because you are tired or it isn't safe. That betrays no one.

Look for one place where no explaining is needed. There are groups for gay and trans people who are widowed, and for those who never married. Before you join any group, ask, "Will there be anyone like me?"`,
      message: {
        label: 'Words for a company or an office',
        text: `I am writing about my partner, who has died. We were a couple, and I am the surviving partner. Please put this on your file, with the names and titles that I give you, so that I do not have to explain it each time. Please tell me what you need from me, and give me one person to deal with.`,
      },
      nextIds: ['notBeingCounted', 'leftOut', 'supportServices'],
      searchTerms: `
        same sex, same sex partner, lesbian, lesbian widow, gay, queer, bisexual, trans, lgbt,
        lgbtq, my wife died, lost my wife, my girlfriend died, partner was a woman, two women,
        civil partner, people assume a husband, assume she was a man, called her my friend,
        roommate, coming out again, not out, closeted, nobody knew about us, secret relationship,
        homophobic, family never accepted us, tired of explaining`,
    }),
  }),
];
