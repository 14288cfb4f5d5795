import { toSearchKey, type EnergyType } from '@/domain';

/**
 * Fuel names in the languages of the headings, pump labels, and the codes on French registration
 * documents. Hybrids come first, because their names contain the other types': `Petrol/Electric`.
 */
const ENERGY_PATTERNS: [EnergyType, RegExp][] = [
  [
    'hybrid',
    /[iy]br[iy]d|hev|plugin|^[eg]h$|^ee$|^gl$|(petrol|diesel|essence|benzin).*ele[ck]tr|ele[ck]tr.*(petrol|diesel)/,
  ],
  [
    'other',
    /^(other|autre|lpg|gpl|glp|cng|gnv|lng|e85|h2)$|autogas|erdgas|metano|ethanol|hydrogen|wasserstoff/,
  ],
  ['electric', /ele[ckt]tr|^(b?ev|el|elec|strom)$|battery/],
  ['diesel', /diesel|ga[sz]o[il][le]|^(go|on|b7|derv)$|napedowy/],
  [
    'petrol',
    /petrol|gasolin|unleaded|essence|benz[iy]n|sansplomb|bleifrei|sinplomo|^super|^(es|gas)$/,
  ],
  ['petrol', /^(sp|pb|euro|e)?(9[58])?(e5|e10)?(?<=\d)$/],
];

export function findEnergyType(text: string): EnergyType | null {
  const key = toSearchKey(text);
  return ENERGY_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0] ?? null;
}

const MAKE_KEYS = new Set(
  `abarth alfaromeo alpine astonmartin audi bentley bmw byd cadillac chevrolet chrysler citroen cupra
  dacia daf dodge ds ferrari fiat ford genesis gmc honda hyundai infiniti isuzu iveco jaguar jeep kia
  lamborghini lancia landrover lexus lynkco man maserati maxus mazda mclaren mercedes mercedesbenz mg
  mini mitsubishi nissan opel peugeot polestar porsche ram renault rollsroyce saab scania seat skoda
  smart ssangyong subaru suzuki tesla toyota vauxhall volkswagen volvo vw`.split(/\s+/),
);

const MAX_MAKE_WORD_COUNT = 3;

/** Returns the longest known make that `text` starts with, as `text` spells it. */
export function findKnownMake(text: string): string | null {
  const words = [...text.matchAll(/[^\s/,&]+/g)].slice(0, MAX_MAKE_WORD_COUNT);
  const prefixes = words.map((word) => text.slice(0, word.index + word[0].length));
  return (
    prefixes.findLast((prefix) => MAKE_KEYS.has(toSearchKey(prefix)) && /\p{L}$/u.test(prefix)) ??
    null
  );
}

/** `Land Rover Defender` gives `Land Rover` and `Defender`. An unknown make is the first word. */
export function splitMakeAndModel(text: string): { make: string; model: string } {
  const make = findKnownMake(text) ?? text.split(/[\s/,]/, 1)[0] ?? '';
  return { make, model: text.slice(make.length).replace(/^[\s/,–-]+/, '') };
}
