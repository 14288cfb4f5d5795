export type OrganizationRouteParams = {
  OrganizationPicker: undefined;
  JoinOrganization: undefined;
  Profile: undefined;
};

export const organizationRoutes = <></>;
