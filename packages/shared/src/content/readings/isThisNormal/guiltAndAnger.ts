import { defineReading } from '../../declarations';
import { SOURCES } from '../sources';

export const GUILT_AND_ANGER_READINGS = [
  defineReading({
    id: 'angerAtPartner',
    title: 'Angry with the person who died',
    summary: 'For the quarrel you can no longer have.',
    audioAsset: 'reading_anger_at_partner',
    scene: { artwork: 'RoseAmongThorns', tint: 'peach' },
    topicIds: ['isThisNormal', 'guiltAndAnger'],
    suitableMonths: { from: 2, until: Infinity },
    loadDetails: () => ({
      body: `"How could you leave me with all this?"

If you have said that to a photograph, you have a lot of company. Widows are angry about the check-up that was never booked. They are angry about the smoking, the passwords, and the old age they were promised. Some are angry about years of hurt that can now never be put right.

Anger does not wait to find out if it is fair. It can share a day with love, and often does. What makes it lonely is that everyone else is busy describing a saint.

So have the quarrel. Take a sheet of paper, and start each line with the words "I am angry". Keep going for as long as it takes. Swear if you want to. Leave out the part where you see the other side. Then keep the page, or rip it up small.

Talk to a doctor if the anger fills most of your days, or keeps landing on people you care about. If you fear you will hurt someone, or yourself, get help today.

Nobody here is going to ask you to forgive.`,
      nextIds: ['angryLetter', 'makingRoom', 'partnersJob'],
      sources: [SOURCES.nhsGrief, SOURCES.niaSpouse],
      searchTerms: `
        angry, anger, so angry, angry at him, angry with him for dying, angry he left me,
        mad at him, cross with him, furious, rage, raging, livid, pissed off, hate him,
        resent him, resentment, he left me with this mess, abandoned, how could he leave me,
        he wouldnt go to the doctor, didnt look after himself, cant forgive him,
        angry at everyone, irritable, short tempered, snapping at people, want to scream,
        not fair, why did he leave me, blame him, annoyed, fuming, temper, lashing out,
        how dare he, selfish, stubborn`,
    }),
  }),
  defineReading({
    id: 'treatmentGuilt',
    title: 'Guilt over treatment choices',
    summary: 'When you keep going back to what was decided.',
    audioAsset: 'reading_treatment_guilt',
    scene: { artwork: 'Eddy', tint: 'teal' },
    topicIds: ['isThisNormal', 'guiltAndAnger'],
    suitableMonths: { from: 1, until: Infinity },
    isOnRequestOnly: true,
    loadDetails: () => ({
      body: `Someone in a corridor asked you what you wanted to do. You had not slept. Every choice on offer was one you hated, and still you had to pick.

Or no one asked, and it is the waiting that you go back to. It seemed like something that could be left until morning.

Going over it is very common. Those who agreed to more treatment wish they had stopped. Those who stopped wish they had fought on. The mind always gives the other road a happy ending, since it never had to go down it.

An app can't tell you what would have happened. But you can put the facts in order. Draw a line down a page. On the left, put what you knew on that day. On the right, put what you only found out later. Then see which side the guilt has been quoting from. Stop if it pulls you too far in.

The care team can go through it with you, even long after. Ask them, and take a friend.

If guilt keeps you awake, or says you deserve to suffer, tell your own doctor.`,
      nextIds: ['leaf', 'L4', 'notThereAtTheEnd'],
      sources: [SOURCES.nhsGrief],
      searchTerms: `
        guilt, feel guilty, my fault, blame myself, cant forgive myself, should have done more,
        could have saved him, should have noticed, missed the symptoms,
        should have made him go to the doctor, should have called the ambulance sooner,
        taken him to hospital earlier, wrong decision, did i do the right thing,
        turned off life support, switched off the machine, ventilator, dnr, stopped treatment,
        chemo, surgery, morphine, did i kill him, hospice, put him in a care home, nursing home,
        let him down, doctors made a mistake, angry at the hospital, negligence, misdiagnosed,
        regret, if only, what if i had, didnt do enough, didnt realise how ill he was,
        ignored the signs, cpr didnt work, couldnt save him, pulled the plug, withdrew care,
        feeding tube, wanted to die at home, broke my promise, second opinion`,
    }),
  }),
  defineReading({
    id: 'notThereAtTheEnd',
    title: "I wasn't there at the end",
    summary: 'For the hour you missed.',
    audioAsset: 'reading_not_there_at_the_end',
    scene: { artwork: 'FacingChairs', tint: 'violet' },
    topicIds: ['isThisNormal', 'guiltAndAnger'],
    suitableMonths: { from: 1, until: Infinity },
    isOnRequestOnly: true,
    loadDetails: () => ({
      body: `You went home for a shower. You were parking the car. You fell asleep at last, in the chair. Or you were miles away, or kept outside by the rules, or had no idea that it was that day.

It happens far more often than films let on. Even nurses who have seen many deaths can't name the hour. It is natural to grieve for that moment as a loss of its own, above all if you had promised.

No one can tell you what {partner} knew just then, and we won't pretend to. What is certain is that it was one hour, and there were thousands of others.

Choose one of those. Pick a time when you were there, and it mattered that you were. It could be a bad night years ago, or a long drive. Write down what you did. When your mind goes to the hour you missed, put this one next to it.

If you are stuck in that hour most days, or keep picturing it, tell a doctor.

Whatever you meant to say can still be said aloud.`,
      nextIds: ['leaf', 'unsaidLetter', 'treatmentGuilt'],
      sources: [SOURCES.nhsGrief],
      searchTerms: `
        wasnt there, wasnt there when he died, wasnt with him, not with him at the end,
        he died alone, died without me, missed his last breath, left the room, stepped out,
        went home, fell asleep, was asleep when he died, got there too late,
        didnt make it in time, should have been there, wasnt holding his hand,
        not allowed to visit, covid, lockdown, icu, i was away, was he scared, did he know,
        guilt, didnt say goodbye, he was alone when he died, popped out, nipped out,
        only gone ten minutes, missed it by minutes, not by his side, bedside, wasnt in the room`,
    }),
  }),
  defineReading({
    id: 'faithShaken',
    title: 'When faith is shaken',
    summary: 'Doubt, fury, and prayers that stick.',
    audioAsset: 'reading_faith_shaken',
    scene: { artwork: 'RootedLinden', tint: 'violet' },
    topicIds: ['isThisNormal', 'guiltAndAnger'],
    suitableMonths: { from: 2, until: Infinity },
    isOnRequestOnly: true,
    loadDetails: () => ({
      body: `You prayed, and {partner} died anyway.

Now the words you have said all your life stick in your throat. Or you still believe, and you are furious. Or you never believed much, and you lie awake asking where a person goes.

A death shakes some people's faith and deepens it for others. To many it does both in the same week. Doubt has a long history among the devout. Some of the oldest prayers we have are complaints.

If you pray, try one of those. Say what you really think, with no polite ending. If you can't, find one person who can hear your questions without rushing to answer them. Hospital chaplains are often good at this. They talk with people of any faith or none.

If life has lost all meaning, or you feel sure that you are being punished, tell a doctor as well. Depression can borrow the language of faith.

Keep the parts that still hold you, such as the singing, the food or the people. The rest can stay open for as long as it needs to.`,
      nextIds: ['angryLetter', 'values', 'griefOrDepression'],
      sources: [SOURCES.berkshireDepression],
      searchTerms: `
        god, angry at god, why did god take him, why did god let this happen, lost my faith,
        dont believe anymore, doubt, cant pray, prayer, prayers werent answered, church,
        cant go to mass, mosque, temple, synagogue, gurdwara, allah, jesus, bhagwan, religion,
        religious, spiritual, priest, pastor, heaven, is he in heaven, afterlife,
        where is he now, his soul, will i see him again, being punished, karma, why me, faith`,
    }),
  }),
  defineReading({
    id: 'findingASecret',
    title: 'Finding out a secret',
    summary: 'When you learn something after the death.',
    audioAsset: 'reading_finding_a_secret',
    scene: { artwork: 'ClaspedJournal', tint: 'violet' },
    topicIds: ['isThisNormal', 'guiltAndAnger'],
    suitableMonths: { from: 1, until: Infinity },
    isOnRequestOnly: true,
    loadDetails: () => ({
      body: `You were only looking for an account number.

After a death, someone has to open every drawer, and so things come to light. It can be a debt, an affair, a habit or a child. It happens to more widows than you would guess, since so few of them tell.

Now you have two losses. One is {partner}. The other is the past as you knew it. And the only person who could explain is not here to be asked. It is normal to feel rage and longing in the same breath. Not knowing does not make you a fool. Trusting is what partners do.

What was real is too big a question for tonight. If there is more to look through, put it in a box. Decide in daylight whether you want to know, and who will sit with you. Tell one person who can keep it to themselves. A counsellor will do, if everyone else is too near.

If it is about money, get advice before you pay or sign. If it could affect your health, ask a doctor about tests. Go as well if you can't sleep, eat or stop searching.`,
      nextIds: ['angryLetter', 'angerAtPartner', 'supportServices'],
      searchTerms: `
        secret, found out, found out after he died, discovered, he had an affair, he cheated,
        he was cheating on me, unfaithful, infidelity, another woman, other woman, mistress,
        found messages on his phone, texts, emails, love letters, porn, he lied, lies,
        double life, secret child, second family, hidden debt, gambling, hid money, betrayed,
        betrayal, didnt really know him, was our marriage a lie, debts i didnt know about,
        credit cards i never knew about, loans he never told me about, kept it from me, hiding,
        behind my back, dating app, he had a girlfriend`,
    }),
  }),
];
