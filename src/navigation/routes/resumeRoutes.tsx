export const resumeRoutes = <></>;
