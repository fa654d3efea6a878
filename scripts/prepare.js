// npm runs `prepare` when it packs, when it installs from git, and after any install in a checkout.
// Only the first two make a package, which must carry the built app.
const { execSync } = require('node:child_process');
const { realpathSync } = require('node:fs');

const command = process.env.npm_command;
const isForAnotherProject = realpathSync(process.env.INIT_CWD ?? '.') !== realpathSync('.');

if (command === 'pack' || command === 'publish' || isForAnotherProject) {
  // A dry run of the pack must still install.
  const env = { ...process.env, npm_config_dry_run: 'false' };
  execSync('node scripts/installPackages.js && npm run -s build', {
    env,
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
