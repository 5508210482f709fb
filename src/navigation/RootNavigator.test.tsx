import { createNavigationContainerRef } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { createDemoDevice, DEMO_RECORDS } from '../../test/createDemoDevice';
import { createSignedInDevice, createTestDevice } from '../../test/createTestDevice';
import { renderNavigator } from '../../test/renderApp';
import { signIn } from '../redux/account';
import { createRuntime } from '../redux/createRuntime';
import { saveProfile } from '../redux/profile';
import { RootNavigator } from './RootNavigator';

const findRecord = type => DEMO_RECORDS.find(record => record.type === type);
const { id: estimateId, data: estimate } = findRecord('estimate');
const { id: resumeId, data: resume } = findRecord('resume');
const offerIds = DEMO_RECORDS.filter(({ type }) => type === 'offer').map(({ id }) => id);

async function createSignedOutDevice() {
  const device = createTestDevice();
  return { ...device, ...(await createRuntime(device.services)) };
}

async function createUnsyncedDevice() {
  const device = await createSignedOutDevice();
  await device.store.dispatch(signIn('a@example.com', '123456'));
  return device;
}

async function createFreeDevice() {
  const device = await createSignedInDevice();
  device.store.dispatch(saveProfile(findRecord('profile').data));
  return device;
}

const createNewUserDevice = () => createDemoDevice([]);
const createOutdatedDevice = () =>
  createDemoDevice([{ ...findRecord('profile'), data: { format: 'newer' } }]);

// Each row is a route name, its parameters, a text on its screen and, optionally, its device.
const ROUTES = [
  ['Welcome', undefined, /work is worth/, createSignedOutDevice],
  ['SignIn', undefined, 'What’s your email?', createSignedOutDevice],
  ['SignInCode', { email: 'a@example.com' }, 'a@example.com', createSignedOutDevice],
  ['FirstSync', undefined, /Loading your account/, createUnsyncedDevice],
  ['ProfileSetup', undefined, 'Step 1 of 3', createNewUserDevice],
  ['UpdateRequired', undefined, 'Update Worthdial', createOutdatedDevice],
  ['Tabs', { screen: 'Home' }, /Software Engineer · Chicago/],
  ['Tabs', { screen: 'Estimates' }, /San Francisco/],
  ['Tabs', { screen: 'Resumes' }, resume.name],
  ['Tabs', { screen: 'Offers' }, /Harbor Labs/],
  ['Tabs', { screen: 'Settings' }, 'a@example.com'],
  ['EstimateForm', undefined, /Chicago/],
  ['EstimateResult', { estimateId, estimate }, estimate.occupationTitle],
  ['AboutData', undefined, 'Built on public data'],
  ['ScriptForm', { estimateId }, 'Ask for'],
  ['Script', { scriptId: findRecord('script').id }, /Thanks for making time/],
  ['Guidance', { estimateId }, /Mentor a newer colleague/],
  ['OfferForm', { offerId: offerIds[0] }, 'Save offer'],
  ['OfferComparison', { offerIds }, /Harbor Labs/],
  ['CostOfLiving', undefined, /Chicago/],
  ['TemplatePicker', { resumeId }, 'Use Clean'],
  ['TemplatePreview', { resumeId, templateId: 'modern' }, 'Use Modern'],
  ['ResumeImport', { templateId: 'classic' }, 'Skip the retyping'],
  ['ResumeEditor', { resumeId }, /Example Payments/],
  ['ResumePreview', { resumeId }, '1-page PDF'],
  ['ResumeCheck', { resumeId }, 'Nothing to fix'],
  ['ResumeContact', { resumeId }, 'Link 1'],
  ['ResumeSections', { resumeId }, 'Add a section'],
  ['ResumeSection', { resumeId, kind: 'experience' }, /Example Freight/],
  ['ResumeItem', { resumeId, kind: 'experience', itemId: resume.experience[0].id }, 'Bullet 3'],
  ['JobMatch', { resumeId }, 'How well do you fit?'],
  ['ProfileEdit', undefined, 'TypeScript'],
  ['Subscription', undefined, 'Restore purchases'],
  ['SubscriptionTerms', undefined, 'Billing and renewal'],
  ['Privacy', undefined, 'AI drafts'],
  ['Paywall', { reason: 'upgrade' }, /Continue with/, createFreeDevice],
];

async function openRoute(device, route) {
  const navigation = createNavigationContainerRef();
  renderNavigator(device, <RootNavigator />, {
    ref: navigation,
    initialState: { routes: [route] },
  });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return navigation;
}

/** React Native refuses a string outside a `Text`; the test renderer and the preview accept it. */
function listBareStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(listBareStrings);
}

afterEach(() => jest.restoreAllMocks());

it.each(ROUTES)(
  'renders %s with no error or warning',
  async (name, params, expectedText, createDevice = createDemoDevice) => {
    const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

    await openRoute(await createDevice(), { name, params });

    expect(screen.getAllByText(expectedText)).not.toHaveLength(0);
    expect(listBareStrings(screen.UNSAFE_root)).toEqual([]);
    expect(consoleSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
  },
);

it('has a row for each route of a signed-in user', async () => {
  const navigation = await openRoute(await createDemoDevice(), { name: 'Privacy' });

  const testedNames = ROUTES.map(([name]) => name);
  expect(testedNames).toEqual(expect.arrayContaining(navigation.getRootState().routeNames));
});
