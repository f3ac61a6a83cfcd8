import { defineReading } from '../../declarations';
import { SOURCES } from '../sources';

export const WORK_READINGS = [
  defineReading({
    id: 'goingBackToWork',
    title: 'Going back to work',
    summary: 'The first day, and what catches people out.',
    audioAsset: 'reading_going_back_to_work',
    scene: { artwork: 'OpenGate', tint: 'sky' },
    topicIds: ['circumstances', 'moneyHomeAndWork'],
    suitableMonths: { from: 0, until: 9 },
    circumstanceIds: ['work'],
    loadDetails: () => ({
      body: `Some go back after a week, because the rent is due. Some go because work is the one place where nothing has changed. Others can't face it for months.

The worst part is often the first ten minutes, with all those kind faces. Get it done ahead of time if you can. Call in the week before, or have someone meet you outside and walk in with you.

Expect to be slower. Write down what you would normally just remember. If you drive, run machines or have people's safety in your hands, be honest about how you are sleeping.

Find a place to cry before you need one.

A few things catch nearly everyone. One is the form that lists {partner} as the person to ring. Another is the time of day when you always sent a message. The last is going home. Plan something for that first evening, even if it is only a call.

Ask what leave you can take, and whether you can start with short days. If it turns out to be too soon, tell a doctor. You are allowed a second go.`,
      nextIds: ['wordsForManager', 'waveInPublic', 'fogAndForgetting'],
      sources: [SOURCES.niaSpouse],
      searchTerms: `
        work, job, going back to work, return to work, when should i go back, first day back,
        not ready for work, dreading work, cant face work, cant cope at work,
        cant concentrate at work, making mistakes at work, crying at work, have to work, office,
        shift, colleagues, coworkers, quit my job, resign, career, rejoin duty`,
    }),
  }),
  defineReading({
    id: 'wordsForManager',
    title: 'What to tell your manager',
    summary: 'Three things to cover, and a message to send.',
    audioAsset: 'reading_words_for_manager',
    scene: { artwork: 'OpenJournal', tint: 'sky' },
    topicIds: ['circumstances', 'moneyHomeAndWork'],
    suitableMonths: { from: 0, until: 12 },
    circumstanceIds: ['work'],
    loadDetails: () => ({
      body: `Most managers want to get this right, and have never been shown how. Left to guess, they tend to say nothing. Or they tell you to take all the time you need, and then need you on Monday.

So tell them, and do it in writing. You can cry all through an email, and it still arrives dry.

Cover three things. First, say what the others are to be told, and whether you want them to bring it up. How {partner} died is yours to share or not. Second, ask for what would help, such as shorter days or a break from the public. Third, set a date to talk again. The fourth month can be harder than the first, and by then people have forgotten.

Rules on leave and pay differ from place to place. Ask to see the policy, and keep a copy of what is agreed. If you are treated badly, a union or an advice service can tell you where you stand.

There is a message on this page to start from. Change whatever doesn't sound like you.`,
      message: {
        label: 'Words for your manager',
        text: `As you may know, my partner has died. Please tell the team, so that I do not have to. A few kind words are welcome, but I would rather not answer questions.

My sleep and focus are not what they were. It would help to start with shorter days, to have priorities in writing, and to step out when I need to.

Could you send me our policy on leave, and set a time in two weeks to see how it is going? Thank you.`,
      },
      nextIds: ['goingBackToWork', 'hurtfulRemarks', 'askingADoctor'],
      searchTerms: `
        boss, manager, employer, supervisor, hr, what to tell my boss, what to say to work,
        email to work, letter to my employer, need more time off, time off work,
        bereavement leave, compassionate leave, sick leave, sick note, signed off, fmla,
        reduced hours, part time, phased return, work from home, boss doesnt understand,
        unsupportive, scared of losing my job, fired`,
    }),
  }),
];
