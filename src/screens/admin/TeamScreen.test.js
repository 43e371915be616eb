import { screen, waitFor } from '@testing-library/react-native';

import { respondWithError } from '../../../test/fakeApi';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { createTestSession } from '../../../test/session';
import TeamScreen from './TeamScreen';

const LOCATION_PATH = '/locations/location-1';
const INVITATION = {
  id: 'invitation-1',
  email: 'invitee@example.com',
  role: 'inventory',
  createdAt: '2027-01-05T12:00:00Z',
  isExpired: false,
};

async function renderTeam(invitations = []) {
  const session = await createTestSession();
  const members = [
    { userId: 'user-1', email: 'admin@example.com', displayName: 'Test Admin', role: 'admin' },
    {
      userId: 'user-2',
      email: 'lot@example.com',
      displayName: 'Test Specialist',
      role: 'inventory',
    },
  ];
  const team = { members, invitations };
  session.api.on(`GET ${LOCATION_PATH}/members`, () => team);
  await renderScreen(TeamScreen, { session });
  return { api: session.api, team };
}

test('lists a sent invitation with its role', async () => {
  const { api, team } = await renderTeam();
  api.on(`POST ${LOCATION_PATH}/invitations`, ({ body }) => {
    team.invitations.push({ ...INVITATION, ...body });
  });

  await pressButton('Invite someone');
  await enterText('Their email', 'new@example.com');
  await pressControl('radio', /^Sales manager/);
  await pressButton('Send invitation');

  expect(
    await screen.findByRole('button', { name: /^new@example.com, Sales manager/ }),
  ).toBeOnTheScreen();
});

test('resends an open invitation', async () => {
  const { api } = await renderTeam([INVITATION]);
  api.on(`POST ${LOCATION_PATH}/invitations/invitation-1/resend`, () => {});

  await pressButton(/^invitee@example.com/);
  await pressButton('Resend');

  expect(await screen.findByText('Invitation sent again')).toBeOnTheScreen();
});

test('withdraws an invitation after confirmation', async () => {
  const { api, team } = await renderTeam([INVITATION]);
  api.on(`DELETE ${LOCATION_PATH}/invitations/invitation-1`, () => {
    team.invitations = [];
  });

  await pressButton(/^invitee@example.com/);
  await pressButton('Withdraw');
  await screen.findByText('Withdraw this invitation?');
  await pressButton('Withdraw');

  await waitFor(() => expect(screen.queryByText('1 open invitation')).not.toBeOnTheScreen());
});

test('says that an invitation has expired', async () => {
  await renderTeam([{ ...INVITATION, isExpired: true }]);

  expect(await screen.findByText('Link expired. Tap to resend.')).toBeOnTheScreen();
});

test("shows a member's changed role", async () => {
  const { api, team } = await renderTeam();
  api.on(`PUT ${LOCATION_PATH}/members/user-2`, ({ body }) => {
    team.members[1].role = body.role;
  });

  await pressButton(/^Test Specialist/);
  await pressControl('radio', /^Dealer admin/);
  await pressButton('Save role');

  expect(
    await screen.findByRole('button', { name: /^Test Specialist, Dealer admin/ }),
  ).toBeOnTheScreen();
});

test('explains why the last admin was not demoted', async () => {
  const { api } = await renderTeam();
  api.on(`PUT ${LOCATION_PATH}/members/user-1`, () =>
    respondWithError(422, {
      code: 'last_admin',
      message: 'A store needs at least one dealer admin.',
    }),
  );

  await pressButton(/^Test Admin \(you\)/);
  await pressControl('radio', /^Sales manager/);
  await pressButton('Save role');

  expect(await screen.findByText('A store needs at least one dealer admin.')).toBeOnTheScreen();
});

test('searches by email without regard to case', async () => {
  await renderTeam();

  await enterText('Name or email', 'LOT@');

  expect(screen.getByText('1 member')).toBeOnTheScreen();
  expect(screen.getByText('Test Specialist')).toBeOnTheScreen();
});
