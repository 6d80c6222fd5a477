import { foldCaseAndAccents } from './textFolding';

export const APPLIANCE_CATEGORIES = [
  'refrigerator',
  'freezer',
  'dishwasher',
  'oven',
  'microwave',
  'rangeHood',
  'coffeeMaker',
  'washer',
  'dryer',
  'waterHeater',
  'furnace',
  'airConditioner',
  'airPurifier',
  'waterSoftener',
  'vacuum',
  'television',
  'smokeAlarm',
  'other',
] as const;

export type ApplianceCategory = (typeof APPLIANCE_CATEGORIES)[number];

export const APPLIANCE_CATEGORY_LABELS: Record<ApplianceCategory, string> = {
  refrigerator: 'Refrigerator',
  freezer: 'Freezer',
  dishwasher: 'Dishwasher',
  oven: 'Oven',
  microwave: 'Microwave',
  rangeHood: 'Range hood',
  coffeeMaker: 'Coffee maker',
  washer: 'Washer',
  dryer: 'Dryer',
  waterHeater: 'Water heater',
  furnace: 'Furnace',
  airConditioner: 'Air conditioner',
  airPurifier: 'Air purifier',
  waterSoftener: 'Water softener',
  vacuum: 'Vacuum',
  television: 'Television',
  smokeAlarm: 'Smoke alarm',
  other: 'Other',
};

/** The first match applies, so a specific name ("range hood") precedes a general one ("range"). */
const NAME_PATTERNS: [ApplianceCategory, RegExp][] = [
  ['other', /(hair|blow|hand).?dryer|(pressure|power|jet).?washer|vacuum sealer/],
  ['dishwasher', /dish.?wash|geschirrspul|spulmaschine|lave.vaisselle|lavavajillas/],
  ['microwave', /microwave|mikrowelle|micro.?ond/],
  ['rangeHood', /\bhood\b|extractor|dunstabzug|\bhotte\b/],
  ['refrigerator', /fridge|refrigera|wine cooler|kuhlschrank|frigo|nevera/],
  ['freezer', /freez|gefrier|congela/],
  ['coffeeMaker', /coffee|espresso|kaffee|cafet/],
  ['washer', /washer|washing|waschmaschine|lave.linge|lavadora/],
  ['dryer', /dryer|drier|trockner|seche.linge|secadora/],
  ['waterSoftener', /softener/],
  ['waterHeater', /water heater|hot water|tankless|geyser|chauffe.eau/],
  ['furnace', /furnace|boiler|heizung|chaudiere/],
  ['airConditioner', /air.?con|\ba\/?c\b|heat pump|mini.?split|hvac|klimaanlage/],
  ['airPurifier', /air (purifier|cleaner)|luftreiniger/],
  ['vacuum', /vacuum|roomba|hoover|staubsauger|aspira/],
  ['television', /television|\btv\b|fernseher/],
  ['smokeAlarm', /smoke (alarm|detector)|fire alarm|monoxide|rauchmelder/],
  ['oven', /\boven|stove|\brange\b|cooktop|\bhob\b|^(gas |electric )?cooker|backofen/],
];

export function inferCategory(name: string): ApplianceCategory {
  const foldedName = foldCaseAndAccents(name);
  return NAME_PATTERNS.find(([, pattern]) => pattern.test(foldedName))?.[0] ?? 'other';
}

/** Returns the chosen category, or the one inferred from the name until the user chooses. */
export function resolveCategory(appliance: {
  name: string;
  category: ApplianceCategory | null;
}): ApplianceCategory {
  return appliance.category ?? inferCategory(appliance.name);
}
