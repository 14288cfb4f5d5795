import type { Fleet } from '../../../domain';
import type { Option } from '../ui';

export function toFleetOptions(fleets: readonly Fleet[]): Option<string>[] {
  return fleets.map(({ id, name }) => ({ value: id, label: name }));
}
