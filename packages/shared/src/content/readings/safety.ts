import { ANY_MONTH, defineReading } from '../declarations';

export const SAFETY_READINGS = [
  defineReading({
    id: 'suicidalThoughts',
    category: 'safety',
    title: 'If you have thoughts of suicide',
    summary: 'How to tell someone, and what to do right now.',
    audioAsset: 'reading_suicidal_thoughts',
    scene: { artwork: 'TelephoneByLamp', tint: 'teal' },
    topicIds: ['anxietyAndDepression'],
    suitableMonths: ANY_MONTH,
    contentWarning:
      'This is about thoughts of suicide after a partner dies, and how to get help. You can skip it, or stop at any point.',
    loadDetails: () => ({
      body: `After a partner dies, some people stop caring what happens to them. Some wish they were dead, or think about ending their life.

If this is you, there is no shame in it. You are in great pain, and you need someone beside you. These thoughts tend to rise and fall, even when they feel fixed. Many widows have had them, found help, and are glad to be here.

Please tell one person today. You could say, "I have been thinking about suicide, and I don't want to be alone with it." Saying it out loud does not make it more likely.

For now, try to be near other people, and stay away from alcohol. Ask someone to take away anything you might hurt yourself with. If you have a safety plan, open it.

If you have hurt yourself, or feel you might act on these thoughts, call your emergency number now.

You can call a crisis line long before it gets that bad. Tap Help now to find one. It is all right if you cry, or can't speak at first. You could start with, "My partner died."`,
      nextIds: ['helpNow', 'safetyPlan', 'askingADoctor'],
      searchTerms: `
        suicidal, suicide, want to die, wish i was dead, kill myself, end my life, end it all,
        want to join him, want to be with him, dont want to be here, dont want to live,
        dont want to wake up, cant go on, cant live without him, no reason to live,
        nothing to live for, not worth living, better off without me, self harm, hurt myself,
        dark thoughts, give up`,
    }),
  }),
  defineReading({
    id: 'askingADoctor',
    category: 'safety',
    title: 'Asking a doctor for help',
    summary: 'When to go, and what to say once you are there.',
    audioAsset: 'reading_asking_a_doctor',
    scene: { artwork: 'FacingChairs', tint: 'sky' },
    topicIds: ['sleepAndHealth', 'anxietyAndDepression'],
    suitableMonths: ANY_MONTH,
    loadDetails: () => ({
      body: `You may think a doctor can do nothing, since no one can bring {partner} back. Or you may have had enough of waiting rooms. But you would not be wasting their time.

Go if you can't eat, sleep, or care for those who need you. Go if you rely on drink or pills, have flashbacks, or feel hopeless. Go if many months have passed and grief still stops you on most days.

When you book, say that your partner has died. Ask if you can have a longer visit. You could bring a friend.

It is easy to sit down and hear yourself say, "Oh, not too bad." So write three lines first. Put down when the death was, what is hardest now, and how long it has been that way. If you can't speak, hand over the note.

Ask what help there is, such as someone to talk to or a grief group. If you don't feel heard, you can ask for another doctor.

If you have thoughts of ending your life, say that first, and ask to be seen today. You can call a crisis line while you wait.`,
      nextIds: ['doctorNote', 'helpNow', 'griefOrDepression', 'supportServices'],
      searchTerms: `
        should i see a doctor, gp, physician, nurse, clinic, appointment,
        what to say to the doctor, professional help, need a therapist, therapy, counselling,
        counsellor, grief counseling, psychologist, psychiatrist, mental health, referral,
        antidepressants, medication, not coping, struggling, need professional help,
        getting worse, see someone about it`,
    }),
  }),
];
