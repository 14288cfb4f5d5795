/** `50,125 km`, in the device's locale. */
export function formatKilometers(kilometers: number): string {
  return `${Math.round(kilometers).toLocaleString()} km`;
}
