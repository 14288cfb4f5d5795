import { waitFor } from '@testing-library/react-native';
import type { Membership } from '@/domain';
import { openRoute } from '@/test/support/openRoute';
import { MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

const period = { periodStart: '2026-12-01', periodEnd: '2026-12-31' };

async function exportAs(signedInAs: Membership) {
  const { services } = await renderApp({ signedInAs });
  await openRoute('ExportTransfers', { period });
  services.functions.call.mockResolvedValue({ csv: 'Reference' });
  await pressControl('Share CSV file');
  return services;
}

test('the file is shared under the period’s name', async () => {
  const { sharing } = await exportAs(MEMBERS.dispatcher);

  await waitFor(() =>
    expect(sharing.shareCsv).toHaveBeenCalledWith(
      'Reference',
      'transfers-2026-12-01-to-2026-12-31.csv',
    ),
  );
});

test('a client requests the client’s columns for its own organization', async () => {
  const { functions } = await exportAs(MEMBERS.client);

  expect(functions.call).toHaveBeenCalledWith(
    'exportTransfers',
    expect.objectContaining({ audience: 'client', clientOrgId: 'client-org' }),
  );
});
