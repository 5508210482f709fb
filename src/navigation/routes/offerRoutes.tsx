export const offerRoutes = <></>;
