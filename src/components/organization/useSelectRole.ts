import { StackActions, useNavigation } from '@react-navigation/native';
import { useSession } from '@/src/hooks/useSession';
import { useAppDispatch } from '@/src/hooks/useStore';
import { roleSelected, type RoleSelection } from '@/src/store/session/sessionSlice';

/** Returns a function that opens the home screen of an organization and role. */
export function useSelectRole() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { activeRole } = useSession();

  return (selection: RoleSelection) => {
    const isActive =
      activeRole?.membership.organizationId === selection.organizationId &&
      activeRole.appRole === selection.appRole;
    // Any other selection replaces the whole navigator.
    if (isActive) navigation.dispatch(StackActions.popToTop());
    else dispatch(roleSelected(selection));
  };
}
