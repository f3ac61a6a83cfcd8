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
    ],
  },
  {
    meaning: 'An injury with no accident to explain it',
    phrases: ['(hurt|cut|burn|burnt|injure|hit) <myself>'],
    unlessNear: [
      '(accident|accidentally|by mistake|clumsy|slipped|tripped|fell|fall|ladder|lifting|moving|carrying|shaving|gym|yoga|laughing|silly me)',
      '(chopping|slicing|peeling|cooking|baking|opening|pruning|gardening|ironing|making|carving|trying to|oven|stove|iron|kettle|pan|tin|grater|toast|roast|roses|mower|onions|broken|paper|envelope)',
    ],
  },
  {
    meaning: 'An injury that was meant',
    phrases: [
      '(hurt|cut|burn|burnt|injure|hit|scratch|bite|pinch|scald|bruise|punch|slap|bang|claw|pick|dig|beat|smash|pull) [at|into|out] (<myself>|my <body-part>|my own|my hand|my hands|my head|my face|my nails|my fingernails|my hair|my knuckles)',
      '(hold|put|keep|pressed|press|leave) my (hand|arm|wrist|fingers|palm) (on|over|under|against|in|to) ... (flame|stove|hob|iron|candle|burner|hot|boiling|scalding|fire|kettle|oven|hotplate|ring|element|range)',
      '(blade|blades|razor|scissors|cutting <end>|the cuts|the burns|the marks|the bruises|scalding|punch the wall|punch walls|physical pain|the sting|the blood)',
    ],
    near: [
      '(on purpose|deliberately|deliberate|intentionally|purposely|not an accident|no accident|meant to <end>|punish <myself>|as punishment|I deserve|relapse|the urge)',
      '(to|could|can|me) feel (something|anything|real|alive|pain)',
      '(until|till|til) (it|I|they|there) ... (bleed|bleeds|bled|bleeding|blood|bruise|blistered|blisters|raw|marks)',
      '(drew blood|draw blood|broke the skin|break the skin|raw <end>|long sleeves|where <nobody>|it helps|it helped|felt good|felt better|calms me|calmed me|relief|release|only thing that|lets the pain out|let the pain out|pain inside|pain is easier)',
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
