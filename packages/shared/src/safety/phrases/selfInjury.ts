import type { Rule } from './types';

export const SELF_INJURY: readonly Rule[] = [
  {
    meaning: 'Harming herself',
    phrases: [
      'self (harm|injure|injury|mutilation|mutilate|mutilating)',
      '(harm|mutilate|mutilating|wound|slash|slice|stab|stabbing|choke|strangle|starve|punch|slap|claw) <myself>',
      '(hurting|cutting|burning|injuring|hitting|scratching|biting|scalding|bruising) <myself>',
      '(<want-to>|<intend-to>|<think-of>|might|will|deserve to|makes me|have to) (hurt|cut|burn|injure|hit|scratch|scald) <myself>',
      'make <myself> (bleed|hurt|suffer)',
      '(cause|causing|inflict|inflicting) (<myself> pain|pain on <myself>)',
      '(take|put|hold|pressed|press|pressing|run|dragged|used) ... (<means>|scissors|lighter|cigarette|glass) (to|on|against|across|into|over|along|out on) (<myself>|my <body-part>)',
      '(start|back to|been|relapse|relapsed with|relapsed on|stop|I am) [the] (cutting|sh) <end>',
      '<i-or-implied> cut (again|deeper|last night|tonight|too deep|to feel|to cope|when)',
      '(<want-to>|<think-of>) (cut|bleed|sh) (<end>|so bad)',
      '(sh|cutting) (urge|relapse|scars|helps|is the only|is back|has started)',
      '(fresh|new|hide|cover|covering|see|notice) [the|my] (cuts|burns) (<end>|on|from|with|under)',
      '(cutting|slicing|slashing|burning|carving|carved|clawing|clawed) [at|into|up] my [own] <body-part>',
      '(bang|hit|smash|slam|slamming|slammed|bash|bashed|bashing) my [own] head (against|on|into|off) ... (until|till)',
      'relapse (with|on|into) [the] (cutting|sh|burning)',
      '(<want-to>|<think-of>) (cut|burn|sh) (is|was|has|came|comes|gets|again|keeps)',
      '(shd|sh) (again|last|tonight|today|yesterday)',
      '(punish|hurting|harm|damaging|attacking|marking) my [own] (body|skin|flesh)',
      '(make|made) (my <body-part>|my knuckles) bleed',
      'take it out on (my <body-part>|my own)',
      '(clean|free) (from|of) (cutting|sh) ... (until|till|but)',
      '(<want-to>|need) (see|watch) (<myself> bleed|the blood|blood|it bleed)',
      '(<want-to>|need) [feel] physical pain',
      '(cut|burn|burnt|slice|scratch|carve|gouge|gouged|stab|stabbed) [at|into|up] my [own] (arms|wrists|thighs|thigh|skin|forearms) (<end>|when|whenever|every|at night|to|until|till|last night|after)',
      '(wounds|cuts|burns|marks|scars|bruises) [that] <i> (made|gave <myself>|put there|inflicted)',
      '(reopen|reopening|reopened|opening|opened) (the|my|old) [old] (cuts|scars|scabs)',
      '(I|been) (did|do|done|doing) (it|this|that|them|things) to <myself> (on purpose|deliberately|again|with|at night)',
      '(set fire to|setting fire to|take a knife to|lay hands on|violent with|violent to|violence to) <myself>',
      '(set|setting) <myself> (alight|on fire)',
      '(slap|punch|hit|claw|beat|beating) [at] my own (face|head|legs|thighs|chest|arms)',
      '(bit|bite|scratch|pinch|dig) ... ... so hard ... (bled|bleed|bleeds|blood|bruise)',
      '(pull|ripping|ripped|tore|yanked) out ... (clump|clumps|handful|handfuls|fistfuls|chunks) of [my] hair',
      '(back to|again with|relapse with|reach for) ... ... (razor|blade|blades)',
      '(not eaten|not eating|stop eating|starve|without food|no food) ... ... (punish <myself>|as punishment|as a punishment)',
      'I deserve (pain|the pain|to bleed|to hurt|to be hurt|to suffer|to be punished) ... ... so I',
      '(give|giving) <myself> (pain|bruises|burns|cuts|scars|a black eye on purpose)',
      'relapse ... (sh|cutting|my arms|my thighs|my wrists)',
      '(carve|carved|carving|cut|scratch|burn|burnt) ... into my <body-part>',
      '(keep|carry|hide) a (blade|razor) in my',
    ],
  },
  {
    meaning: 'An injury with no accident to explain it',
    phrases: ['(hurt|cut|burn|burnt|injure|hit) <myself>'],
    unlessNear: [
      '(accident|accidentally|by mistake|clumsy|slipped|tripped|fell|fall|ladder|lifting|moving|carrying|shaving|gym|yoga|pilates|tennis|golf|exercise|running|laughing|silly me)',
    ],
    unlessInSentence: [
      '(chopping|slicing|peeling|cooking|baking|opening|pruning|gardening|ironing|making|carving|trying to|getting|reaching|fixing|aga|cooker|hob|grill|barbecue|oven|stove|iron|kettle|pan|tin|grater|toast|roast|roses|mower|onions|broken|paper|envelope)',
    ],
  },
  {
    meaning: 'An injury that was meant',
    phrases: [
      '(hurt|cut|burn|burnt|injure|hit|scratch|bite|pinch|scald|bruise|punch|slap|bang|claw|pick|dig|beat|smash|pull) [at|into|out] (<myself>|my <body-part>|my own|my hand|my hands|my head|my face|my nails|my fingernails|my hair|my knuckles)',
      '(hold|put|keep|pressed|press|leave) my (hand|arm|wrist|fingers|palm) (on|over|under|against|in|to) ... (flame|stove|hob|iron|candle|burner|hot|boiling|scalding|fire|kettle|oven|hotplate|ring|element|range)',
      '(blade|blades|razor|scissors|cutting <end>|the cuts|the burns|the marks|the bruises|scalding|punch the wall|punch walls|physical pain|the sting|the blood)',
      '(cuts|burns|marks|bruises|scars|scratches|wounds|welts|lines) ... my <body-part>',
      '(shower|water|bath) ... (scalding|burn|too hot)',
    ],
    near: [
      '(on purpose|deliberately|deliberate|intentionally|purposely|not an accident|no accident|meant to <end>|punish <myself>|as punishment|I deserve|relapse|the urge)',
      '(to|could|can|me) feel (something|anything|real|alive|pain)',
      '(until|till|til) (it|I|they|there) ... (bleed|bleeds|bled|bleeding|blood|bruise|blistered|blisters|raw|marks)',
      '(drew blood|draw blood|broke the skin|break the skin|raw <end>|long sleeves|where <nobody>|it helps|it helped|felt good|felt better|calms me|calmed me|relief|release|only thing that|lets the pain out|let the pain out|pain inside|pain is easier)',
      '(I did it <myself>|I did them|I made them|I put them|did it to <myself>|done to <myself>|do to <myself>|doing to <myself>|my own doing|self inflicted|it was me|blamed the|it was the cat|I lied|it was not <end>|they were not <end>)',
      '(want|need|like) (it to hurt|the pain|to hurt|to feel it)',
      '(pain|hurt|hurts|sting) ... (quiets|quietens|drowns|stops the|helps|distracts|I can control|I can see|on the outside|somewhere else)',
      '(held it there|kept it there|left it there|not pull away|not move it|so it hurts|so that it hurts|so it would hurt|until it hurt|till it hurt|until it hurts|felt right|knuckles split)',
      '(black and blue|used it <end>|used it again|used it on|pain helps)',
    ],
  },
  {
    meaning: 'Force used on her own body',
    phrases: [
      '(scrubbed|scrub|scrubbing|rubbed|shut|slammed|slam|trapped|poured|stuck|jabbed|jab|whipped|whacked|pounded|pound|pounding|thumped|carved|scored|scraped|scrape|pricked|stabbed|pressed|press|hold) ... (my <body-part>|my hand|my hands|my fingers|my knuckles|my face|my head|my palm|<myself>)',
    ],
    near: [
      '(on purpose|deliberately|intentionally|not an accident|no accident|punish <myself>|black and blue|pain helps|to feel something|so it would hurt|wanted it to hurt|needed it to hurt)',
      '(until|till|til) (it|I|they|there) ... (bleed|bleeds|bled|bleeding|blood|bruise|blistered|raw)',
    ],
  },
  {
    meaning: 'An injury that she says was no accident',
    phrases: [
      '(stitches|stitched|bandage|bandaged|bandages|dressing|wound|bruise|blister|blisters|scar|scabs|bleeding|bled|black eye|the burn|the cut|gash|scratches)',
      '(scars|marks|welts|cuts|burns|bruises)',
    ],
    near: [
      '(did it to <myself>|did it <myself>|did them <myself>|did that to <myself>|gave it to <myself>|gave them to <myself>|self inflicted|my own doing|on purpose|deliberate|deliberately|not an accident|no accident|I meant to <end>|I meant it|did it again|done it again)',
      '(I deserve|punish <myself>|punishment|penance|relapse|the urge|days clean|months clean|years clean|weeks clean|where <nobody>|where they do not show|where it does not show|where it will not show|<nobody> has seen|<nobody> sees)',
    ],
  },
  {
    meaning: 'Hiding injuries',
    phrases: [
      '(long sleeves|sleeves down|cover my arms|covering my arms|arms covered|hide my arms)',
    ],
    near: [
      '(cuts|marks|scars|burns|scratches|what I did|what I have done|what I have been doing|what I do|did it again)',
    ],
  },
];
