const { execSync } = require('node:child_process');
const { existsSync } = require('node:fs');

// The patches are for phone builds. A server's install (--omit=dev) has no patch-package.
if (existsSync('node_modules/patch-package')) {
  execSync('patch-package --error-on-fail', { stdio: 'inherit' });
}
