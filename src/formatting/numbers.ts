/** Returns the decimal separator of the device's locale, which a CSV export follows. */
export function getDecimalSeparator(): '.' | ',' {
  return (1.5).toLocaleString().includes(',') ? ',' : '.';
}
