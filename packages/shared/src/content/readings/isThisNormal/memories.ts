import { ANY_MONTH, defineReading } from '../../declarations';
import { SOURCES } from '../sources';

export const MEMORY_READINGS = [
  defineReading({
    id: 'sensingPresence',
    title: 'Seeing, hearing or talking to your partner',
    summary: 'A step in the hall, or saying good night.',
    audioAsset: 'reading_sensing_presence',
    scene: { artwork: 'CurtainsDrawnBack', tint: 'amber' },
    topicIds: ['isThisNormal', 'memoriesAndYears'],
    suitableMonths: ANY_MONTH,
    loadDetails: () => ({
      body: `You hear a cough from the next room. You feel the bed dip. You see the back of a head in a crowd, so exactly right that you follow it down the street.

You are not going mad. A great many widows see, hear, smell or sense the person who died. Few mention it, so each one thinks it is rare.

Some take it as a visit. Some say the brain spent years expecting one person, and goes on filling in the gap. Believe either, or leave the question open. And some people long for a sign and get none, which says nothing about the love.

If a moment leaves you shaken, put a light on. Touch something solid, and say what day it is. Tell a doctor if it frightens you or goes on for long spells. Get help straight away if you feel confused, or if a voice tells you to hurt yourself.

As for talking to {partner}, that is just as common. People say good night, ask where the scissors are, and carry on old arguments. If it comforts you, keep it up for life.`,
      nextIds: ['sharingNews', 'dreamsAndNightmares', 'unsaidLetter'],
      sources: [SOURCES.nhsBereavementGuide, SOURCES.nhsConfusion],
      searchTerms: `
        keep seeing him, see him everywhere, thought i saw him, saw him in the street,
        hear his voice, heard him call my name, hearing things, seeing things, footsteps,
        feel him near me, feel him in the bed, feel his presence, sense him, smell him,
        smell his aftershave, he is still here, talk to him, talking to him out loud,
        still talk to my dead husband, talk to his photo, hallucinations, ghost, spirit,
        signs from him, feathers, robin, visit, watching over me, going mad, going crazy,
        is it weird that i talk to him, speak to him, chat to him, say goodnight,
        feel him around me, he is with me, lights flicker, medium, psychic, trying to contact me,
        message from him, signs`,
    }),
  }),
  defineReading({
    id: 'fearOfForgetting',
    title: 'Afraid of forgetting',
    summary: 'When the voice or the face will not come.',
    audioAsset: 'reading_fear_of_forgetting',
    scene: { artwork: 'KeepsakeBox', tint: 'rose' },
    topicIds: ['isThisNormal', 'memoriesAndYears'],
    suitableMonths: { from: 4, until: Infinity },
    loadDetails: () => ({
      body: `One day you reach for the voice and it isn't there. You try harder, and the face goes too.

This frightens a lot of widows. Memory is bad at coming when it is called, and worse when you are tired. It prefers the side door. You will be thinking of nothing, and someone will sneeze just that way, and there is {partner}, whole.

Some details do fade. So catch the small ones as they pass, one line at a time. What was your word for the remote control? How did {partner} answer the phone, or eat an apple, or get out of a car? Photographs keep the big days. It is the Tuesdays that need writing down.

Other people have pieces that you have never seen. Ask each of them for one story. And if you have voice messages, get help to copy them somewhere safe.

Talk to a doctor if guarding the past leaves no time for anything else, or if you are forgetting everyday things as well.

Then listen to yourself this week. Some of those old sayings are coming out of your mouth.`,
      message: {
        label: 'Words to ask for a story',
        text: `I am collecting memories of {partner}. Would you send me one? Small and ordinary is best: something said, a habit, a day that went wrong. If you have a photo or a recording, I would love that too. You will not upset me by sending it.`,
      },
      nextIds: ['remembering', 'smallMemory', 'belongings', 'sharingNews'],
      sources: [SOURCES.nhsMemory],
      searchTerms: `
        scared of forgetting him, scared i will forget him, dont want to forget,
        forgetting his voice, forget his face, cant remember his voice, cant remember his laugh,
        cant picture him, losing his smell, memories fading, slipping away, losing him again,
        feels further away, keep his memory alive, remember him, honour him, photos,
        cant look at pictures, videos, voicemail, memory box, forgetting him, memories`,
    }),
  }),
  defineReading({
    id: 'secondYear',
    title: 'Why is the second year harder?',
    summary: 'When the firsts are done and it still hurts.',
    audioAsset: 'reading_second_year',
    scene: { artwork: 'OpenGate', tint: 'amber' },
    topicIds: ['isThisNormal', 'memoriesAndYears'],
    suitableMonths: { from: 12, until: 27 },
    loadDetails: () => ({
      body: `You got through every one of the firsts. Somewhere in you was the idea that if you did, there would be some kind of prize. Then came the second birthday without {partner}, and it dawned on you that there will be a third.

Not everyone finds this year harder, but many do. In the first, shock gave you some padding, and there was so much to sort out. People asked how you were. Now the forms are done, the asking has stopped, and you can see how far the road goes.

You have not slid back. Last year asked how you would get to bedtime. This one asks what your days are going to be made of. That is a bigger question, and it can be answered slowly.

It is not too late for a group or a counsellor. Plenty of people start now. See a doctor if grief still stops you on most days, or you can find nothing to hope for.

The people round you probably think you are fine. This week, correct one of them.`,
      message: {
        label: 'Words for a friend',
        text: `I know it has been over a year since {partner} died, and I probably look all right. The truth is that this year is harder than I expected. I do not need you to fix it. Could we put something in the diary?`,
      },
      nextIds: ['anniversaries', 'whoIAmNow', 'prolongedGrief', 'notEased'],
      sources: [SOURCES.niaSpouse],
      searchTerms: `
        second year, year two, second year is worse, harder than the first, after the first year,
        over a year, more than a year, 13 months, two years, getting worse not better,
        worse now than at the start, thought it would be easier by now, everyone thinks im fine,
        people stopped asking, worse at 6 months, six months, months later and worse,
        getting harder, reality setting in, shock has worn off`,
    }),
  }),
  defineReading({
    id: 'ashesAndGrave',
    title: 'The ashes, or the grave',
    summary: 'Keeping, scattering, visiting or staying away.',
    audioAsset: 'reading_ashes_and_grave',
    scene: { artwork: 'LeavesOnStream', tint: 'teal' },
    topicIds: ['isThisNormal', 'memoriesAndYears'],
    suitableMonths: { from: 2, until: Infinity },
    isOnRequestOnly: true,
    loadDetails: () => ({
      body: `Is it all right that the ashes are still in the wardrobe? Yes, it is. People keep them for years, or for good. Some say good morning to them.

Is it all right to go to the grave every day? It is. So is never going, or standing there and feeling nothing. For some people, that is the last place their partner seems to be.

Your faith may set a time for these things. If it doesn't, go slowly with whatever can't be undone. Before you scatter ashes, visit the spot with empty hands, and see how it feels to walk away. Ask if you need permission. It helps to know that ashes are heavier and more gritty than most people expect. Stand with the breeze behind you.

When a family can't agree, some share the ashes, if their customs allow.

Talk to a doctor if, many months on, you can't bear to be away from the place. Go too if dread of it is shrinking your life.

And if you made {partner} a promise that you can't face yet, it will keep.`,
      nextIds: ['talkItOver', 'belongings', 'anniversaries'],
      searchTerms: `
        ashes, what to do with his ashes, scatter the ashes, scattering, spread his ashes,
        keep the ashes at home, cant collect the ashes, urn, cremation, cremated, cremains,
        remains, immersion, asthi, grave, visit the grave, cant go to the cemetery,
        go to the grave every day, graveyard, graveside, headstone, gravestone, tombstone,
        unveiling, burial, buried, plot, memorial, urupa, still in a box, on the shelf,
        in the wardrobe, resting place, lay him to rest, interment, ganga, ashes jewellery`,
    }),
  }),
];
