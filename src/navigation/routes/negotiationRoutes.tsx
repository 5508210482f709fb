export const negotiationRoutes = <></>;
