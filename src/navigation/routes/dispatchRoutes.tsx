export type DispatchRouteParams = {
  MissionSearch: undefined;
};

export const dispatchRoutes = <></>;
