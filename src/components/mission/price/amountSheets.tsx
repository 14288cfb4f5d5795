import { z } from 'zod';
import {
  amountReasonSchema,
  createAmountTextSchema,
  formatMoney,
  getRouteName,
  priceCentsSchema,
  toAmountText,
  type ClientCharge,
  type Mission,
  type MissionPrice,
} from '@/domain';
import {
  AmountField,
  FormSheet,
  FormTextField,
  useAppForm,
  useEditForm,
  useOverlays,
} from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useSeenAmounts } from './priceHooks';

function createPriceSchema(currency: string) {
  return createAmountTextSchema(currency).pipe(priceCentsSchema);
}

interface SheetProps {
  mission: Mission;
  onClose: () => void;
}

export function PriceSheet({ mission, charge, onClose }: SheetProps & { charge?: ClientCharge }) {
  const { showSuccess } = useOverlays();
  const overridePrice = useCallable('overridePrice');
  const getSeenCents = useSeenAmounts(charge?.amountCents ?? null);
  const { currency } = charge ?? mission;
  const form = useAppForm({
    schema: z.object({ amountCents: createPriceSchema(currency), reason: amountReasonSchema }),
    defaultValues: charge
      ? { amountCents: toAmountText(charge.amountCents), reason: '' }
      : { amountCents: '', reason: 'Agreed price' },
    onSubmit: async (values) => {
      await overridePrice({
        missionId: mission.id,
        expectedAmountCents: getSeenCents(),
        ...values,
      });
      onClose();
      showSuccess('Price saved');
    },
  });

  return (
    <FormSheet
      title={charge ? 'Change the price' : 'Set a price'}
      subtitle={charge ? `Now ${formatMoney(charge.amountCents, currency)}` : mission.clientOrgName}
      form={form}
      submitLabel="Save price"
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="amountCents"
        Field={AmountField}
        label={`Price in ${currency}, before VAT`}
      />
      {charge && (
        <FormTextField
          form={form}
          name="reason"
          label="Reason"
          hint={`${mission.clientOrgName} sees this, also on the invoice.`}
        />
      )}
    </FormSheet>
  );
}

export function FeeSheet({ mission, fee, onClose }: SheetProps & { fee: MissionPrice }) {
  const { showSuccess } = useOverlays();
  const correctFee = useCallable('correctFee');
  const feeText = formatMoney(fee.priceCents, fee.currency);
  const form = useEditForm({
    schema: z.object({ priceCents: createPriceSchema(fee.currency), reason: amountReasonSchema }),
    document: { ...mission, feeText },
    defaultValues: { priceCents: toAmountText(fee.priceCents), reason: '' },
    describeDocument: (document) => ({
      Route: getRouteName(document),
      Driver: document.driverName,
      Fee: document.feeText,
    }),
    onSubmit: async (values, command) => {
      await correctFee({ missionId: mission.id, ...values, ...command });
      onClose();
      showSuccess('Fee saved');
    },
  });

  return (
    <FormSheet
      title="Correct the fee"
      subtitle={`Now ${feeText}`}
      form={form}
      submitLabel="Save fee"
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="priceCents"
        Field={AmountField}
        label={`Driver fee in ${fee.currency}`}
      />
      <FormTextField
        form={form}
        name="reason"
        label="Reason"
        hint={`We tell ${mission.driverName ?? 'the driver'} the new fee and this reason.`}
      />
    </FormSheet>
  );
}

interface WaitingSheetProps extends SheetProps {
  chargeCents: number;
  chargeCurrency: string;
  payCents: number;
}

export function WaitingSheet({ mission, chargeCurrency, onClose, ...amounts }: WaitingSheetProps) {
  const { showSuccess } = useOverlays();
  const correctWaiting = useCallable('correctWaiting');
  const { chargeCents, payCents } = amounts;
  const getSeenAmounts = useSeenAmounts({
    expectedChargeCents: chargeCents,
    expectedPayCents: payCents,
  });
  const form = useAppForm({
    schema: z.object({
      chargeCents: createPriceSchema(chargeCurrency),
      payCents: createPriceSchema(mission.currency),
      reason: amountReasonSchema,
    }),
    defaultValues: {
      chargeCents: toAmountText(chargeCents),
      payCents: toAmountText(payCents),
      reason: '',
    },
    onSubmit: async (values) => {
      await correctWaiting({ missionId: mission.id, ...getSeenAmounts(), ...values });
      onClose();
      showSuccess('Waiting saved');
    },
  });

  return (
    <FormSheet title="Waiting time" form={form} submitLabel="Save waiting" onClose={onClose}>
      <FormTextField
        form={form}
        name="chargeCents"
        Field={AmountField}
        label={`Client charge in ${chargeCurrency}`}
        hint={`Now ${formatMoney(chargeCents, chargeCurrency)}. Enter 0 to charge nothing.`}
      />
      <FormTextField
        form={form}
        name="payCents"
        Field={AmountField}
        label={`Driver pay in ${mission.currency}`}
        hint={`Now ${formatMoney(payCents, mission.currency)}.`}
      />
      <FormTextField
        form={form}
        name="reason"
        label="Reason"
        hint="The client and the driver see this, so leave amounts out."
      />
    </FormSheet>
  );
}
