const { writeFile } = require('node:fs/promises');
const path = require('node:path');

const { renderVehicleJpeg } = require('../pictures/renderVehicleJpeg');
const { runServerCommand } = require('../stack/server');
const { STATE_DIRECTORY } = require('../stack/settings');
const { ANNOUNCEMENTS, LOCATIONS, PASSWORD, USERS } = require('./content');
const { saveMfaSecret } = require('./mfaSecret');
const { createLocation, createSession, createUser, enrollMfa } = require('./records');
const { stockLocation } = require('./stockLocation');

async function publishAnnouncement(settings, { title, body, picture }) {
  const args = ['announcement', 'publish', `--title=${title}`, `--body=${body}`];
  if (picture) {
    const imagePath = path.join(STATE_DIRECTORY, 'announcement.jpg');
    await writeFile(imagePath, await renderVehicleJpeg(picture));
    args.push(`--image=${imagePath}`);
  }
  await runServerCommand(settings, args);
}

/** Fills the empty database of a running server. */
async function loadDemoData(settings) {
  const locations = await Promise.all(
    LOCATIONS.map(({ details }) => createLocation(settings, details)),
  );
  await Promise.all(
    Object.values(USERS).map(({ role, locationCount, ...user }) => {
      const memberships = locations.slice(0, locationCount).map((location) => ({ location, role }));
      return createUser(settings, { ...user, password: PASSWORD, memberships });
    }),
  );

  const apisByUser = {};
  for (const [key, user] of Object.entries(USERS)) {
    apisByUser[key] = (await createSession(settings, { ...user, password: PASSWORD })).api;
  }
  saveMfaSecret(settings, (await enrollMfa(apisByUser.mfaUser)).secret);

  await Promise.all(
    locations.map((location, index) => stockLocation(apisByUser, location, LOCATIONS[index])),
  );

  for (const announcement of ANNOUNCEMENTS) {
    await publishAnnouncement(settings, announcement);
  }
}

function describeDemoLogins() {
  const lines = Object.values(USERS).map((user) => {
    const note = user === USERS.mfaUser ? ', with a code from `npm run dev:mfa-code`' : '';
    return `  ${user.email.padEnd(24)}${user.role}${note}`;
  });
  return [`Test logins, all with the password ${PASSWORD}`, ...lines].join('\n');
}

module.exports = { describeDemoLogins, loadDemoData };
