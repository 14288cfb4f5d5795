import { toSearchKey, type ImportField, type StopKind } from '@/domain';

// The usual headings in English, French, German, Dutch, Spanish, Italian and Polish, as search keys.

const FIELD_PATTERNS: [ImportField, RegExp][] = [
  ['plate', /^((licen[cs]e|number|registration)?(plate|tag)|registration|reg|vrm|vrn)$/],
  ['plate', /^((plaque)?d?immat(riculation)?|plaque|(kfz|amtliches|amtl)?kennzeichen)$/],
  ['plate', /^(kenteken|nummerplaat|matricula|targa|rejestrac(yjny|ja))$/],
  [
    'makeAndModel',
    /^(make|brand|marque|marke|merk|marca|marka)(and|et|und|en|[yei])?model(e|l|o|lo)?$/,
  ],
  ['make', /^(make|brand|manufacturer|marque|marke|hersteller|merk|marca|marka)$/],
  ['model', /^model(e|l|o|lo)?$/],
  ['vin', /^(vin|identification|chassis|serie|fin|fahrgestell|bastidor|telaio|nadwozia)$/],
  ['color', /^(colou?r|couleur|farbe|kleur|colore|kolor)$/],
  [
    'energyType',
    /^((fuel|energy)(type)?|powertrain|energie|carburante?|kraftstoff(art)?|antrieb)$/,
  ],
  ['energyType', /^(brandstof|combustible|alimentazione|(rodzaj)?paliw[oa])$/],
  ['plateCountry', /^((plate|registration)?country(code)?|pays|land|pais|paese|kraj)$/],
  [
    'earliestPickup',
    /^(date|day|time|earliest|jour|heure|datum|uhrzeit|tijd|fecha|hora|data|ora|godzina)$/,
  ],
  ['deadline', /^(deadline|due(date)?|latest|(date)?limite|echeance|frist|spatestens|scadenza)$/],
  [
    'clientReference',
    /^((purchase)?order|po|(client)?ref(erence)?|(bonde)?commande|auftrags?|bestell(ung)?)$/,
  ],
  ['clientReference', /^(referenz|referentie|pedido|ordine|zamowieni[ae])$/],
  [
    'notes',
    /^(notes?|comment(aire)?s?|remar(k|que)s?|instructions|bemerkung(en)?|opmerking(en)?|notas|uwagi)$/,
  ],
];

/** Headings that can also mean something else. They apply only if no other column has their field. */
const FALLBACK_PATTERNS: [ImportField, RegExp][] = [
  ['model', /^(type?|tipo|description)$/],
  ['pickupContactName', /^(conta[ck]t(person|persoon|o)?|kontakt|ansprechpartner|referente)$/],
  ['pickupContactPhone', /^(tel|(tele)?phone|telefo(o?n|no)|mobile|gsm)$/],
  ['pickupContactEmail', /^e?mail$/],
];

const STOP_PATTERNS: [StopKind, RegExp][] = [
  ['pickup', /^(from|von|van|start|skad)\b|pick ?up|collect|orig[ie]n|depart(?!e?ment)|enlevement/],
  ['pickup', /abhol|ophaal|vertrek|recogida|partenza|ritiro|odbior/],
  ['drop', /^(to|nach|naar|vers|dokad)\b|drop|deliver|destin|arriv|livraison/],
  ['drop', /ziel|liefer|lever|bestemming|entrega|consegna|dostaw/],
];

const STOP_PART_PATTERNS = [
  ['ContactEmail', /mail/],
  ['ContactPhone', /phone|\btel|telefo|mobile|gsm/],
  ['ContactName', /conta[ck]t|kontakt|ansprechpartner|referente/],
  ['Postcode', /post ?(al )?code|code postal|zip|plz|\bca?p\b|kod/],
  ['Town', /town|city|ville|ort\b|stadt|plaats|ciudad|citta|miasto/],
  ['Country', /country|pays|land\b|pais|paese|kraj/],
] as const;

const TIME_HEADING = /date|time|heure|datum|zeit|tijd|fecha|hora|\b(data|ora|by)\b/;

/** Ignores what people put around a heading: `Vehicle plate no. (required)` gives `plate`. */
function toHeadingKey(heading: string): string {
  const [text = ''] = heading
    .replace(/^(n[or°º]?|numero?|numéro)[.\s]+(d[eiu]\s)?/i, '')
    .split('(', 1);
  return toSearchKey(text).replace(/^(vehicle|car)(?!burant)|(number|nummer|no|nr|name)$/g, '');
}

function findPatternField(patterns: [ImportField, RegExp][], heading: string): ImportField | null {
  const key = toHeadingKey(heading);
  return patterns.find(([, pattern]) => pattern.test(key))?.[0] ?? null;
}

/** `hasTimes` says that the column holds dates or times, which `Départ` alone leaves open. */
function findStopField(heading: string, hasTimes: boolean): ImportField | null {
  const words = heading
    .split(/[^\p{L}]+|(?<=\p{Ll})(?=\p{Lu})/u)
    .map(toSearchKey)
    .join(' ')
    .trim();
  const stopKind = STOP_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
  if (!stopKind) return null;
  const part = STOP_PART_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
  if (part) return `${stopKind}${part}`;
  if (hasTimes || TIME_HEADING.test(words))
    return stopKind === 'pickup' ? 'earliestPickup' : 'deadline';
  return `${stopKind}Address`;
}

export function findHeadingField(heading: string, hasTimes = false): ImportField | null {
  return findPatternField(FIELD_PATTERNS, heading) ?? findStopField(heading, hasTimes);
}

export function findFallbackField(heading: string): ImportField | null {
  return findPatternField(FALLBACK_PATTERNS, heading);
}
