import dayjs from 'dayjs';

const ADDRESSES = [
  '18 rue des Tisserands, 59000 Lille',
  'Zeilmakerskaai 42, 2000 Antwerpen',
  'Dok-Noord 4, 9000 Gent',
  '7 boulevard Carnot, 62000 Arras',
  'Markt 1, 8000 Brugge',
  'Rue de Nimy 4, 7000 Mons',
];
const VEHICLE_NAMES = ['Škoda Scala', 'Peugeot 308', 'Renault Clio', 'Volkswagen Golf'];

export const TRANSFER_HEADER = 'Immat;Modèle;Départ;Arrivée;Date;Limite;Commande;Site';

/** Builds the rows of a French lessor's list for tomorrow, each with its own vehicle. */
export function buildTransferRows(rowCount: number): string[] {
  const date = dayjs().add(1, 'day').format('YYYY-MM-DD');
  return Array.from({ length: rowCount }, (_, index) =>
    [
      `GW-${100 + index}-TA`,
      VEHICLE_NAMES[index % VEHICLE_NAMES.length],
      ADDRESSES[index % ADDRESSES.length],
      ADDRESSES[(index + 1) % ADDRESSES.length],
      `${date} 07:00`,
      `${date} 20:00`,
      `PO-${7741 + index}`,
      'Nord',
    ].join(';'),
  );
}

export function buildTransferCsv(rowCount: number): string {
  return [TRANSFER_HEADER, ...buildTransferRows(rowCount)].join('\n');
}

/** Builds the input of `previewVehicleImport` or `previewTransferImport`. */
export function buildPreviewInput(organizationId: string, csv: string) {
  return {
    organizationId,
    fileName: 'list.csv',
    contentBase64: Buffer.from(csv).toString('base64'),
    defaults: { contact: { contactName: 'Élise Marchand', contactPhone: '+33 6 39 98 12 40' } },
  };
}
