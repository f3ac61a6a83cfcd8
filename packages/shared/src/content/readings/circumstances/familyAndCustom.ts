import { ANY_MONTH, defineReading } from '../../declarations';

export const FAMILY_AND_CUSTOM_READINGS = [
  defineReading({
    id: 'mourningRules',
    title: 'Mourning rules and family pressure',
    summary: 'Which customs hold you up, and which hem you in.',
    audioAsset: 'reading_mourning_rules',
    scene: { artwork: 'LooseYarn', tint: 'violet' },
    topicIds: ['circumstances', 'familyAndFriends'],
    suitableMonths: ANY_MONTH,
    circumstanceIds: ['familyAndCustom'],
    loadDetails: () => ({
      body: `Custom can be a handrail. It tells you what to wear, who will come and what happens next, at a time when you can't decide a thing.

It can also be a fence. Widows are told to stay in, to give up colour, or to keep away from weddings. They are told to marry again, or never to. In some families the rule runs the other way, and you are to be cheerful within a month.

Take the rules one at a time. Which ones comfort you? Which will you keep for the sake of someone you love? Which are doing you harm?

For that last kind, look for someone on your side whom the family respects. An older widow or a faith leader often knows that the custom has more give in it than you were told.

You do not bring bad luck. And no custom makes it right to hurt you, lock you in, or force you into sex or marriage. If that is happening, ring a women's helpline when you are alone. If you are in danger, call your emergency number.`,
      nextIds: ['hurtfulRemarks', 'values', 'supportServices'],
      searchTerms: `
        customs, tradition, culture, rituals, rites, mourning period, mourning clothes,
        have to wear black, wear white, sindoor, bindi, bangles, iddah, iddat, shiva, ukuzila,
        cleansing, sorry business, tangi, not allowed to go out, not allowed at weddings,
        functions, bad luck, unlucky, inauspicious, bad omen, cursed, witch,
        what will people say, society, community, elders, family pressure, family expects,
        in laws, mother in law, in laws control me, pressure to remarry, marry his brother,
        telling me how to grieve, lobola, puja, sasural, mother in law blames me`,
    }),
  }),
  defineReading({
    id: 'relativesClaimHome',
    title: 'When relatives claim the home',
    summary: 'What to say, what to keep, and who to ask.',
    audioAsset: 'reading_relatives_claim_home',
    scene: { artwork: 'CoatAndRing', tint: 'teal' },
    topicIds: ['circumstances', 'moneyHomeAndWork'],
    suitableMonths: { from: 0, until: 24 },
    isOnRequestOnly: true,
    circumstanceIds: ['familyAndCustom'],
    loadDetails: () => ({
      body: `It can start before the funeral is over. Someone asks for the keys, or the bank card, or the deeds, just to keep them safe. Someone says that the house has always been in the family.

Saying so does not make it the law. Widows have rights in a great many places, even with no will, and even when the home was not in their name. Find out yours from someone who is not a relative.

Ask a legal aid office, a lawyer or a women's rights group. Go soon, as there can be time limits. Go before you sign anything, put your thumb to anything, or agree to move out.

Until then, one sentence will do. "I am not deciding until I have had advice."

Take pictures of the papers you have. Look for the death certificate, any will, and proof of your marriage or your life together. Leave copies with a friend. Note down who said what, and when.

They may call you greedy. You are asking for a roof.

If anyone threatens you or tries to force you out, call the police.`,
      message: {
        label: 'Words for a relative',
        text: `I know that we are all grieving for {partner}. I am not going to decide or sign anything about the home, money or belongings until I have had advice. Please do not take or move anything before then. If there is something you want to ask for, put it in writing and I will reply when I can.`,
      },
      nextIds: ['paperworkAndScams', 'hurtfulRemarks', 'helpNow'],
      searchTerms: `
        in laws want the house, in laws taking the property, his family want me out,
        throwing me out, kicking me out, evicted, eviction, losing my home, homeless,
        brother in law, relatives took everything, property grabbing, land, property dispute,
        inheritance, fighting over money, fighting over the will, contesting the will, no will,
        died without a will, intestate, house not in my name, pressure to sign papers, deeds,
        my rights, legal aid, lawyer, threatening me, his mother took everything,
        his family took his things, his brother wants the land`,
    }),
  }),
];
