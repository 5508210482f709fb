import { screen, userEvent } from '@testing-library/react-native';
import { createSignedInDevice } from '../../../test/createTestDevice';
import { buildEstimate } from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { createBasis } from '../../domain/negotiation/createBasis';
import { negotiationRoutes } from '../../navigation/routes/negotiationRoutes';
import { bundledDataset } from '../../services/bundledDataset';

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

async function openDraftAndEditAnchor() {
  const draft = {
    ...createBasis(bundledDataset, buildEstimate(), null),
    anchorAmount: '120000',
    anchorText: '$120,000',
    sections: {
      opener: 'Hello.',
      anchor: 'I ask $120,000.',
      justification: 'I saved us $120,000.',
      pushback: 'I understand.',
      close: 'At $120,000 I will sign.',
    },
  };
  const route = { name: 'Script', params: { scriptId: 'script-1', draft } };
  const device = await createSignedInDevice();
  renderApp(device, negotiationRoutes, route);
  await pressButton('Edit the amount to ask for');
  await userEvent.paste(screen.getByLabelText('Base pay to ask for'), '125k');
  await pressButton('Use this number');
  await screen.findByText('Change it here too?');
}

test('an edited anchor replaces the mentions that the user confirms', async () => {
  await openDraftAndEditAnchor();

  await pressButton('Update my script');

  expect(await screen.findByText('I ask $125,000.')).toBeOnTheScreen();
  expect(screen.getByText('At $125,000 I will sign.')).toBeOnTheScreen();
  expect(screen.getByText('I saved us $120,000.')).toBeOnTheScreen();
});

test('closing the list of mentions cancels the whole edit', async () => {
  await openDraftAndEditAnchor();

  await pressButton('Close');

  expect(await screen.findByText('I ask $120,000.')).toBeOnTheScreen();
});

test('the list of mentions names the old and the new amount', async () => {
  await openDraftAndEditAnchor();

  expect(screen.getByText(/\$120,000 should become \$125,000/)).toBeOnTheScreen();
});
