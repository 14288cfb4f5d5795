import type { CallableInput, CallableName } from '@/domain';
import type { CallerKind, TestCallers } from '@/test/support/emulator/createTestCallers';

export interface AccessCase<Name extends CallableName = CallableName> {
  /** Follows the callable's name in the test's title. */
  subject: string;
  /** In the order of `createTestCallers`. Every other caller must be refused. */
  allowed: CallerKind[];
  /** Stores what the call needs, and returns an input with which an allowed caller succeeds. */
  arrangeInput: (callers: TestCallers) => CallableInput<Name> | Promise<CallableInput<Name>>;
  /** For a call that changes its caller's memberships, which other cases depend on. */
  shouldIsolateCallers?: boolean;
}

/** The type requires at least one case for each callable in `Contracts`. */
export type AccessTable<Contracts> = {
  [Name in keyof Contracts & CallableName]: [AccessCase<Name>, ...AccessCase<Name>[]];
};

export const CLIENT_ORG_ADMINS: CallerKind[] = ['dispatcher', 'clientAdmin'];
export const CLIENT_ORG_USERS: CallerKind[] = ['dispatcher', 'client', 'clientAdmin'];
export const SIGNED_IN_CALLERS: CallerKind[] = [
  'dispatcher',
  'driver',
  'replacedDriver',
  'unassignedDriver',
  'client',
  'clientAdmin',
  'siblingClientAdmin',
  'removedDispatcher',
  'removedDriver',
  'removedClientAdmin',
  'otherDispatcher',
  'otherDriver',
  'otherClient',
  'otherClientAdmin',
  'nonMember',
];
