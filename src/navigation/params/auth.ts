export interface AuthParams {
  Welcome: undefined;
  SignIn: undefined;
  SignInCode: { email: string };
  FirstSync: undefined;
  ProfileSetup: undefined;
  UpdateRequired: undefined;
}
