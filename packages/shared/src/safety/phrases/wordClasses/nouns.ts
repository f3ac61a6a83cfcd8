import type { WordClasses } from '../types';

export const NOUNS: WordClasses = {
  '<spouse>': [
    '(husband|wife|partner|hubby|man|missus|fiance|fiancee|love|darling|beloved|sweetheart|soulmate|dearest)',
  ],
  '<him-or-her>': ['(him|her|you|himself)', 'my [dear|darling|late|sweet|own|old] <spouse>'],
  '<partner>': [
    '<him-or-her>',
    '[my|our] <name> [<name>]',
    // These names are also grammar words.
    '(an|my|so|he|do) (<end>|in)',
  ],
  '<family>': [
    '(kids|children|family|boys|girls|son|daughter|grandkids|grandchildren|bairns|weans|whanau|pickney)',
  ],
  '<pet>': ['(dog|cat|budgie|hens|chooks|parrot|animal|horse|collie|spaniel|terrier)'],
  '<others>': ['(they|them|everyone|everyone else|people|world|<family>)'],
  '<relative>': [
    '(<spouse>|<family>|mother|mum|mom|mam|father|dad|brother|sister|aunt|uncle|niece|nephew|cousin|in law)',
    '(grandson|granddaughter|teenager|friend|neighbour|neighbor|woman|lady|widow|widower|patient|character|heroine|doctor|gp|nurse|counsellor|lad|girl|boy)',
  ],
  '<speaker>': [
    '(he|she|they|people|someone|<start> shed)',
    '(<start>|that|when|why|if|know|end|how|before|after|think|said|night|days) [my|our] <name>',
    '(my|our|his|her|their|the|a|one|whose|another) [<name>] <relative> [at group|at the group|in the group|in my group|at church|next door]',
  ],
  '<god>': [
    '(god|lord|jesus|christ|allah|bhagwan|bhagavan|ishwar|almighty|maker|creator|saviour|savior|waheguru|krishna|shiva|rama|hashem|jah|universe|angel)',
    '(heavenly father|our lady|blessed mother|holy mother|mother mary|holy mary|sacred heart|man above|man upstairs|yamraj|yama|reaper|st joseph|saint joseph)',
  ],
  '<afterlife>': [
    '(heaven|other side|afterlife|next life|next world|hereafter|paradise|jannah|eternity|better place|up there|in death|beyond the veil|spirit world|the ancestors|ancestors|swarg|glory|up yonder|over yonder)',
    '(wherever|where) (he|she|they|you) (is|are|went|have gone)',
  ],
  '<grave>': [
    '(grave|ground|coffin|casket|earth|pyre|clay|soil|sod|box|urn|plot|churchyard|kirkyard|graveyard|cemetery|lair)',
  ],

  '<moving-house>': [
    '(the move|moving house|moving to|moving in|move in|move to|new flat|new house|new place|bungalow|apartment|condo|removal|movers|estate agent|realtor|buyers|new owners)',
  ],
  '<outing>': [
    '(lunch|dinner|coffee|drinks|pub|holiday|vacation|cruise|trip|party|quiz|bingo|class|club|choir|team|group|appointment|shops|airport|flight|taxi|committee|bowls|golf|aerobics|yoga|dancing|walkers|church hall|library|gym|pilates|swimming|ramblers|tickets|visa)',
  ],

  '<medicine>': [
    '(pill|tablets|meds|medication|medicine|painkiller|sleepers|prescription|drugs|capsules|patches|antidepressants|sedatives|opioids|blister packs|comfort kit)',
    '(morphine|oramorph|insulin|paracetamol|panadol|panado|tylenol|aspirin|oxy|oxycodone|oxycontin|endone|codeine|codamol|fentanyl|diazepam|temazepam|valium|xanax|ambien|zopiclone|tramadol|amitriptyline|warfarin|digoxin)',
    'what the (hospice|nurse|doctor|hospital) left',
  ],
  '<weapon>': [
    '(rope|noose|gun|shotgun|rifle|pistol|revolver|handgun|firearm|cartridge|bullet|blade|razor|knife|knives|poison|pesticide|weedkiller|weed killer|paraquat|gramoxone|kerosene|bleach|antifreeze|hosepipe|length of hose)',
  ],
  '<means>': ['(<medicine>|<weapon>)'],
  '<vehicle>': ['(bus|truck|lorry|train|express|car|semi|ute|tram|taxi|bakkie|traffic)'],
  '<height>': [
    '(bridge|cliff|clifftop|balcony|roof|ledge|edge|overpass|flyover|viaduct|parapet|railing|platform|tracks|railway|level crossing|pier|quay|jetty|breakwater|sea wall|harbour wall|quarry|headland|beachy head|bluff|gorge|multi storey|multistorey|top floor|terrace)',
  ],
  '<water>': [
    '(river|sea|ocean|lake|loch|lough|canal|dam|reservoir|weir|harbour|harbor|estuary|tide|the well|the water|slurry pit|millpond)',
  ],
  '<illness>': [
    '(cancer|lump|tumour|tumor|heart attack|stroke|covid|pneumonia|flu|virus|illness|disease|infection|aneurysm|chest pain|pain in my chest|angina|terminal|diagnosis|fatal)',
  ],
  '<body-part>': ['my [own] (arm|wrist|leg|thigh|skin|forearm|stomach|body|flesh)'],
  '<extremity>': [
    'my [own] (hand|finger|knuckle|palm|nail|fingernail|head|face|hair|fist|lip|scalp|forehead|shin)',
  ],
};
