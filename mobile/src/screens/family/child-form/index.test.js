import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/buttons';
import { buildChild } from '../../../../test/fixtures/family';
import { navigateTo, renderApp } from '../../../../test/renderApp';

async function fillForm() {
  const app = await renderApp({ route: ['Family'] });
  await navigateTo('ChildForm');
  await app.user.paste(screen.getByLabelText('Name'), 'Tom');
  await app.user.paste(screen.getByLabelText('Birth year'), '2014');
  return app;
}

test('an added child appears in the family', async () => {
  const { user } = await fillForm();

  await pressButton(user, 'Add to my family');

  expect(await screen.findByText('Born 2014')).toBeOnTheScreen();
});

test('a refused birth year shows the message and keeps the input', async () => {
  const { server, user } = await fillForm();
  server.refuseOnce('POST /family/children', 422, 'invalid_birth_year', 'Enter another year.');

  await pressButton(user, 'Add to my family');

  expect(await screen.findByRole('alert', { name: 'Enter another year.' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tom');
});

test('leaving with unsaved input asks first', async () => {
  const { user } = await fillForm();

  await pressButton(user, 'Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('discarding leaves the form', async () => {
  const { user } = await fillForm();
  await pressButton(user, 'Back');

  await pressButton(user, 'Discard');

  expect(await screen.findByText('Let your children ride on their own')).toBeOnTheScreen();
});

test('editing changes one field and keeps the others', async () => {
  const child = buildChild();
  const { server, user } = await renderApp({
    state: { children: [child] },
    route: ['ChildForm', { childId: child.id }],
  });

  await user.paste(await screen.findByLabelText('Name'), 'Lea');
  await pressButton(user, 'Save');

  expect(server.state.children).toMatchObject([{ name: 'Lea', birth_year: 2012 }]);
});
