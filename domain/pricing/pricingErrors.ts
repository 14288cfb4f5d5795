export const pricingErrors = {
  amount_changed: 'Someone has just changed this amount. Check it, then save again.',
  amount_invoiced:
    'This amount is on an invoice. Remove it from the draft first, or issue a credit note.',
  mission_not_ended: 'This is possible once the transfer has ended.',
  reason_required: 'Say why the amount changes.',
  totals_not_ready: 'Earlier transfers are still being added up. Try again in a minute.',
  no_transfers_to_export: 'No transfer ended on these dates.',
  too_many_transfers_to_export: 'That’s too many transfers for one file. Choose fewer days.',
};
